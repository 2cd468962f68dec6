import { buildExportContent, createExportLocale } from '../../../dev/sampleData/exportContent';
import { buildAccident, buildRollCall } from '../../../dev/sampleData/recordBuilders';
import { createMemoryDocuments } from '../../../dev/standIns/createMemoryDocuments';
import { listMainFiles, writeExportFiles } from './writeExportFiles';

function createEnvironment(overrides = {}) {
  return {
    services: createMemoryDocuments(),
    locale: createExportLocale('en'),
    loadPhoto: async (url) => url,
    beginStep: async () => {},
    ...overrides,
  };
}

function buildAccidentsWithPhotos(accidentCount) {
  return Array.from({ length: accidentCount }, (_, index) =>
    buildAccident({ photoUrls: [1, 2, 3, 4, 5].map((number) => `photo${index}x${number}`) }),
  );
}

it('offers a single type as its CSV file', async () => {
  const content = buildExportContent([buildRollCall()], { types: ['roll_call'] });

  const files = await writeExportFiles(content, ['csv'], createEnvironment());

  expect(listMainFiles(files).map(({ name }) => name)).toEqual([
    'roll-calls_2027-03-01_2027-03-31.csv',
  ]);
});

it('offers several types as one ZIP', async () => {
  const files = await writeExportFiles(
    buildExportContent([buildRollCall()]),
    ['csv'],
    createEnvironment(),
  );

  expect(listMainFiles(files).map(({ name }) => name)).toEqual([
    'keiroku_2027-03-01_2027-03-31.zip',
  ]);
});

it('spreads many photos over PDFs of at most 15 and drops none', async () => {
  const environment = createEnvironment();

  await writeExportFiles(buildExportContent(buildAccidentsWithPhotos(7)), ['pdf'], environment);

  const photosByPdf = environment.services.printing.createdPdfs.map(({ html }) =>
    html.match(/photo\dx\d/g),
  );
  expect(photosByPdf.map((photos) => photos.length)).toEqual([15, 15, 5]);
  expect(new Set(photosByPdf.flat()).size).toBe(35);
});

it('prints the other record types in the first PDF only', async () => {
  const environment = createEnvironment();

  await writeExportFiles(
    buildExportContent([buildRollCall(), ...buildAccidentsWithPhotos(4)]),
    ['pdf'],
    environment,
  );

  expect(
    environment.services.printing.createdPdfs.map(({ html }) => html.includes('Roll Call Record')),
  ).toEqual([true, false]);
});

it('loads the photos of a PDF only after the previous PDF is written', async () => {
  const writtenCounts = [];
  const environment = createEnvironment({
    loadPhoto: async (url) => {
      writtenCounts.push(environment.services.printing.createdPdfs.length);
      return url;
    },
  });

  await writeExportFiles(buildExportContent(buildAccidentsWithPhotos(4)), ['pdf'], environment);

  expect(writtenCounts).toEqual([...Array(15).fill(0), ...Array(5).fill(1)]);
});

it('reports a failed write as a storage error', async () => {
  const environment = createEnvironment();
  environment.services.exportFiles.writeFile = () => Promise.reject(new Error('No space left'));

  await expect(
    writeExportFiles(buildExportContent([buildRollCall()]), ['csv'], environment),
  ).rejects.toMatchObject({ code: 'storage' });
});
