import { buildExportContent, createExportLocale } from '../../../../dev/sampleData/exportContent';
import {
  buildAccident,
  buildInspection,
  buildInspectionItems,
  buildInstant,
  buildRollCall,
  buildWorkReport,
  SECOND_VEHICLE_ID,
  TEST_DATE,
} from '../../../../dev/sampleData/recordBuilders';
import { listDatesOfMonth } from '../../../domain/dates';
import { buildPdfHtml } from './buildPdfHtml';

const ENGLISH = createExportLocale('en');

/** By default, only the type of the first record is exported. */
function buildHtml(records, overrides = {}, photos = new Map()) {
  return buildPdfHtml(
    buildExportContent(records, { types: [records[0].type], ...overrides }),
    photos,
    ENGLISH,
  );
}

function listPages(html) {
  return html.split('<section>').slice(1);
}

/** The text of each cell of each table row. */
function listRows(html) {
  return [...html.matchAll(/<tr>(.*?)<\/tr>/gs)].map(([, row]) =>
    [...row.matchAll(/<td[^>]*>(.*?)<\/td>/gs)].map(([, text]) => text),
  );
}

describe('the header', () => {
  it('shows the business, the driver, the vehicle and the date range', () => {
    expect(listRows(buildHtml([buildRollCall()])).slice(0, 2)).toEqual([
      ['Business', 'Test Cargo', 'Driver', 'Test Driver'],
      ['Plate number', '品川 480 り 12-34  (Every)', 'Period', '1 Mar 2027 – 31 Mar 2027'],
    ]);
  });

  it.each(['plate', 'driverName'])('starts another page where the stored %s changes', (field) => {
    const records = [
      buildRollCall({ date: '2027-03-01', [field]: 'Before' }),
      buildRollCall({ date: '2027-03-02', [field]: 'After' }),
    ];

    expect(listPages(buildHtml(records))).toEqual([
      expect.stringContaining('>Before'),
      expect.stringContaining('>After'),
    ]);
  });

  it('gives each vehicle its own page', () => {
    expect(
      listPages(buildHtml([buildRollCall(), buildRollCall({ vehicleId: SECOND_VEHICLE_ID })])),
    ).toHaveLength(2);
  });
});

describe('the forms', () => {
  it('has a section for each selected type, in order', () => {
    const html = buildHtml([buildRollCall()], { types: ['inspection', 'roll_call', 'accident'] });

    expect(html.match(/(?<=<h1>)[^<]+/g)).toEqual([
      'Daily Inspection Record',
      'Roll Call Record',
      'Accident Record',
    ]);
  });

  it('states that a selected type has no records', () => {
    expect(buildHtml([buildRollCall()], { types: ['accident'] })).toContain(
      'There are no records for this period.',
    );
  });

  it('marks an NG item and its verdict in the column of the day', () => {
    const items = buildInspectionItems({ code: 'tire_pressure', result: 'ng' });

    const rows = listRows(buildHtml([buildInspection({ date: '2027-03-09', items })]));

    expect(rows.find(([label]) => label === 'Tire pressure').indexOf('×')).toBe(9);
    expect(rows.find(([label]) => label === 'Verdict').indexOf('×')).toBe(9);
  });

  it('lists an NG item with its note', () => {
    const items = buildInspectionItems({ code: 'tire_pressure', result: 'ng', note: 'Refilled' });

    expect(listRows(buildHtml([buildInspection({ items })]))).toContainEqual([
      '15 (Mon)',
      'Tire pressure',
      'NG',
      'Refilled',
    ]);
  });

  it('prints every legally required field of a roll call', () => {
    const rollCall = buildRollCall({
      method: 'phone',
      conductorName: 'Demo Driver',
      alcoholMgL: 0.15,
      instructions: 'Do not drive',
    });

    expect(listRows(buildHtml([rollCall]))).toContainEqual([
      '15 (Mon)',
      'Pre',
      '07:30',
      'Phone',
      'Demo Driver',
      'Yes',
      'Yes 0.15',
      'Good',
      '1',
      '7',
      'Yes',
      'Do not drive',
      '',
    ]);
  });

  it('prints every legally required field of a work report', () => {
    const getInstant = (time) => buildInstant(TEST_DATE, time);
    const report = buildWorkReport({
      startedAt: getInstant('07:45'),
      startLocation: 'Depot',
      endedAt: getInstant('17:00'),
      endLocation: 'Home',
      routeText: 'Shibaura',
      note: 'Delayed',
      segments: [
        { kind: 'drive', start: getInstant('08:00'), end: getInstant('11:30') },
        { kind: 'rest', start: getInstant('11:30'), end: getInstant('12:15'), location: 'Park' },
      ],
    });

    expect(listRows(buildHtml([report])).slice(4, 7)).toEqual([
      [
        '15 (Mon)',
        '07:45 Depot',
        '17:00 Home',
        '52,000',
        '52,120',
        '120',
        '3:30',
        '80',
        '¥18,000',
        '¥0',
      ],
      ['', 'Shibaura', '11:30–12:15 Park'],
      ['', 'Note: Delayed'],
    ]);
  });

  it('totals the work reports of a month', () => {
    const reports = [
      buildWorkReport({ expenses: [{ category: 'fuel', amountYen: 4000 }] }),
      buildWorkReport({ endMeter: null, salesYen: 2000 }),
    ];

    expect(listRows(buildHtml(reports)).at(-1)).toEqual([
      'Total',
      '120',
      '0:00',
      '160',
      '¥20,000',
      '¥4,000',
    ]);
  });

  it('leaves out sales and expenses on request', () => {
    const report = buildWorkReport({ expenses: [{ category: 'fuel', amountYen: 4321 }] });

    expect(buildHtml([report], { omitsMoney: true })).not.toMatch(/¥|18,000|4,321|Sales|expenses/);
  });

  it('prints every legally required field of an accident', () => {
    const texts = {
      location: 'Shibaura',
      otherPartyNames: 'Demo Driver',
      description: 'Hit a pole',
      damage: 'Bumper',
      cause: 'Rain',
      preventionMeasures: 'Look first',
    };

    expect(listRows(buildHtml([buildAccident(texts)])).flat()).toEqual(
      expect.arrayContaining(['15 Mar 2027 7:50', ...Object.values(texts)]),
    );
  });

  it('embeds the photos of an accident', () => {
    const html = buildHtml(
      [buildAccident({ photoUrls: ['/media/a'] })],
      {},
      new Map([['/media/a', 'QUJD']]),
    );

    expect(html).toContain('<img src="data:image/jpeg;base64,QUJD">');
  });

  it('marks the position of a photo that could not be loaded', () => {
    expect(buildHtml([buildAccident({ photoUrls: ['/media/a'] })])).toContain(
      'This photo has not been uploaded.',
    );
  });

  it('escapes markup in a record and in the header', () => {
    const markup = '<img src=x onerror=alert(1)>';

    const html = buildHtml([buildAccident({ description: markup, driverName: markup })]);

    expect(html).not.toContain('<img');
    expect(html.match(/&#60;img src=x onerror=alert\(1\)&#62;/g)).toHaveLength(2);
  });
});

describe('page breaks', () => {
  const fullMonth = listDatesOfMonth('2027-03').flatMap((date) => [
    buildRollCall({ date }),
    buildRollCall({ date, phase: 'post' }),
  ]);

  it('repeats the summary and the table header on each page', () => {
    const [firstPage, secondPage] = listPages(buildHtml(fullMonth)).map(listRows);

    expect(secondPage.slice(0, 3)).toEqual(firstPage.slice(0, 3));
  });

  it('keeps both roll calls of a day on one page', () => {
    const [, secondPage] = listPages(buildHtml(fullMonth)).map(listRows);

    expect(secondPage[3][1]).toBe('Pre');
  });

  it('prints each record once', () => {
    expect(listRows(buildHtml(fullMonth)).filter((row) => row.includes('Self'))).toHaveLength(62);
  });

  it('continues a text that is longer than a page, without losing any of it', () => {
    const description = Array.from({ length: 200 }, (_, index) => `Line ${index}`).join('\n');

    const rows = listRows(buildHtml([buildAccident({ description })])).filter(
      ([label]) => label === 'Description',
    );

    expect(rows.length).toBeGreaterThan(2);
    expect(rows.map(([, text]) => text).join('')).toBe(description);
  });
});
