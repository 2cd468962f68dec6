import { unzipSync } from 'fflate';
import { parse } from 'papaparse';

import { buildExportContent, createExportLocale } from '../../../dev/sampleData/exportContent';
import { buildRollCall, buildWorkReport } from '../../../dev/sampleData/recordBuilders';
import { buildCsvFiles, zipCsvFiles } from './buildCsvFiles';

const ENGLISH = createExportLocale('en');

function buildCsvBytes(record, overrides = {}, locale = ENGLISH) {
  const [{ bytes }] = buildCsvFiles(
    buildExportContent([record], { types: [record.type], ...overrides }),
    locale,
  );
  return Buffer.from(bytes);
}

function parseRows(bytes) {
  return parse(bytes.toString(), { header: true }).data;
}

it('starts the file with one byte order mark', () => {
  const bytes = buildCsvBytes(buildRollCall({ note: '異常なし' }));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.lastIndexOf('\uFEFF')).toBe(0);
  expect(parseRows(bytes)[0].Note).toBe('異常なし');
});

it('keeps a comma, quotes and a newline in one cell', () => {
  const routeText = '港区,"A"便\n2便';

  const rows = parseRows(buildCsvBytes(buildWorkReport({ routeText })));

  expect(rows).toEqual([expect.objectContaining({ 'Main points passed': routeText })]);
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1+1\nsecond line', '＝1＋1'])(
  'keeps the note %j as text',
  (note) => {
    expect(parseRows(buildCsvBytes(buildRollCall({ note })))[0].Note).toBe(`'${note}`);
  },
);

it('keeps a negative number as a number', () => {
  const [row] = parseRows(buildCsvBytes(buildWorkReport({ salesYen: -500 })));

  expect(row['Sales (JPY)']).toBe('-500');
});

it('writes dates in ISO format and times in Japan time', () => {
  const [row] = parseRows(
    buildCsvBytes(buildRollCall({ date: '2027-03-01', at: '2027-02-28T20:30:00Z' })),
  );

  expect(row).toMatchObject({ Date: '2027-03-01', Time: '2027-03-01T05:30:00+09:00' });
});

it('writes the headers and choices in the language of the app', () => {
  const [row] = parseRows(buildCsvBytes(buildRollCall(), {}, createExportLocale('ja')));

  expect(row).toMatchObject({
    区分: '業務前点呼',
    健康状態: '良好',
    'アルコール測定値 (mg/L)': '0',
  });
});

it('leaves out every sales and expense column on request', () => {
  const report = buildWorkReport({
    salesYen: 18_765,
    expenses: [{ category: 'toll', amountYen: 4321 }],
  });

  const text = buildCsvBytes(report, { omitsMoney: true }).toString();

  expect(text).not.toMatch(/18765|4321|JPY/);
  expect(text).toContain('52120');
});

it('writes only the header row for a type without records', () => {
  const bytes = buildCsvBytes(buildRollCall(), { types: ['accident'] });

  expect(parse(bytes.toString()).data).toEqual([expect.arrayContaining(['Location'])]);
});

it('puts each file in the ZIP unchanged, under its Japanese name', () => {
  const files = buildCsvFiles(buildExportContent([buildRollCall()]), createExportLocale('ja'));

  const entries = unzipSync(zipCsvFiles(files));

  expect(Object.keys(entries)).toHaveLength(4);
  expect([...entries['点呼記録簿_2027-03-01_2027-03-31.csv']]).toEqual([...files[1].bytes]);
});
