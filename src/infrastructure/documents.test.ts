import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { exportFiles, printing, sharing } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([0xef, 0xbb, 0xbf, 0x61]);
const PDF = {
  name: 'records.pdf',
  mimeType: 'application/pdf',
  uri: 'file:///mock/cache/exports/records.pdf',
};

beforeEach(async () => {
  jest.resetAllMocks();
  await exportFiles.deleteAllFiles();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'generated.pdf');
    await file.write(html);
    return { uri: file.uri };
  });
});

it('writes the bytes of an export file unchanged', async () => {
  const { uri } = await exportFiles.writeFile('点呼記録.csv', 'text/csv', BYTES);

  expect(await new File(uri).bytes()).toEqual(BYTES);
});

it('deletes the export files', async () => {
  const { uri } = await exportFiles.writeFile('records.csv', 'text/csv', BYTES);

  await exportFiles.deleteAllFiles();

  expect(new File(uri).exists).toBe(false);
});

it.each([
  ['text/csv', 'public.comma-separated-values-text'],
  ['application/zip', 'public.zip-archive'],
  ['application/pdf', 'com.adobe.pdf'],
])('shares %s with its iOS type identifier', async (mimeType, UTI) => {
  await sharing.shareFile({ name: 'records', uri: 'file:///records', mimeType });

  expect(shareAsync).toHaveBeenCalledWith('file:///records', {
    mimeType,
    UTI,
    dialogTitle: 'records',
  });
});

it('renders a PDF on A4', async () => {
  await printing.createPdf('records.pdf', '<p>March</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>March</p>',
    width: 595,
    height: 842,
    margins: { top: 34, right: 34, bottom: 34, left: 34 },
    textZoom: 100,
  });
});

it('gives the PDF the requested name', async () => {
  expect(await printing.createPdf('records.pdf', 'March')).toEqual(PDF);
});

it('replaces an earlier PDF of the same name', async () => {
  await printing.createPdf('records.pdf', 'March');

  await printing.createPdf('records.pdf', 'April');

  expect(await new File(PDF.uri).text()).toBe('April');
});

it('prints a file by its URI', async () => {
  await printing.printFile(PDF);

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF.uri });
});

it('resolves when the user closes the print sheet', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printing.printFile(PDF)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printing.printFile(PDF)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
