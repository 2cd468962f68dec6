import { act, screen } from '@testing-library/react-native';

import {
  buildAccident,
  buildInstant,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  SECOND_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { combineDateAndTime } from '../../domain/dates';

const MISSING_PHOTO_URL = '/media/00000000-0000-4000-8000-00000000aaaa';

async function openExport(records = [buildRollCall()], arrange = undefined) {
  const app = await renderApp({ records: [buildVehicle(), ...records], arrange });
  const press = (name, role = 'button') => app.user.press(screen.getByRole(role, { name }));
  await press('Export');
  return {
    ...app,
    press,
    async submit(name = 'Export PDF') {
      await press(name);
      await app.advanceTime(100);
    },
    async pickDate(label, date) {
      await press(new RegExp(`^${label},`));
      await act(() =>
        app.services.DatePicker.getOpenPicker().onConfirm(combineDateAndTime(date, '12:00')),
      );
    },
    getPdfHtml: () => app.services.printing.createdPdfs.at(-1).html,
    listSharedNames: () => app.services.sharing.sharedFiles.map(({ name }) => name),
  };
}

describe('the selection', () => {
  it('shares a PDF of this month by default', async () => {
    const { submit, listSharedNames } = await openExport();

    await submit();

    expect(listSharedNames()).toEqual(['keiroku_2027-03-01_2027-03-31.pdf']);
  });

  it('starts with the month that Summary shows', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('tab', { name: 'Summary' }));
    await user.press(screen.getByRole('button', { name: 'Previous month' }));

    await user.press(screen.getByRole('button', { name: 'Export' }));

    expect(screen.getByRole('button', { name: 'From, 1 Feb 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To, 28 Feb 2027' })).toBeOnTheScreen();
  });

  it('counts the records of a preset', async () => {
    const { press } = await openExport([
      buildRollCall({ date: '2026-01-01' }),
      buildRollCall({ date: '2026-12-31' }),
      buildRollCall(),
    ]);

    await press('Last year', 'radio');

    expect(screen.getByText('2 records')).toBeOnTheScreen();
  });

  it('ends the range at midnight in Japan', async () => {
    const { submit, getPdfHtml } = await openExport([
      buildAccident({ occurredAt: buildInstant('2027-03-31', '23:50'), location: 'In March' }),
      buildAccident({ occurredAt: '2027-03-31T15:10:00Z', location: 'In April' }),
    ]);

    await submit();

    expect(getPdfHtml()).toContain('In March');
    expect(getPdfHtml()).not.toContain('In April');
  });

  it('leaves out a vehicle that is unchecked', async () => {
    const { press, submit, getPdfHtml } = await openExport([
      buildVehicle({
        id: SECOND_VEHICLE_ID,
        name: 'Hijet',
        plate: 'Sold plate',
        deletedAt: buildInstant('2027-03-10', '09:00'),
      }),
      buildRollCall({ vehicleId: SECOND_VEHICLE_ID, plate: 'Sold plate' }),
      buildRollCall(),
    ]);

    await press('Hijet (deleted)', 'checkbox');
    await submit();

    expect(getPdfHtml()).not.toContain('Sold plate');
  });

  it('prints the pre roll call first, even if it was entered last', async () => {
    const { submit, getPdfHtml } = await openExport([
      buildRollCall({ phase: 'post' }),
      buildRollCall({ createdAt: buildInstant('2027-03-15', '20:00') }),
    ]);

    await submit();

    expect(getPdfHtml().match(/(?<=<td>)(Pre|Post)(?=<)/g)).toEqual(['Pre', 'Post']);
  });

  it('leaves sales out of the PDF when the switch is on', async () => {
    const { press, submit, getPdfHtml } = await openExport([buildWorkReport()]);

    await press('Leave out sales and expenses', 'switch');
    await submit();

    expect(getPdfHtml()).not.toContain('18,000');
  });
});

describe('a rejected selection', () => {
  it.each([
    ['2027-04-01', 'The end date is before the start date'],
    ['2024-03-31', 'One export covers 3 years at most. Choose a shorter period.'],
  ])('writes no file for a range from %s', async (from, message) => {
    const { pickDate, submit, services } = await openExport();

    await pickDate('From', from);
    await submit();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.exportFiles.filesByUri.size).toBe(0);
  });

  it('writes no file without a record type', async () => {
    const { press, submit, services } = await openExport();

    for (const name of ['Inspection', 'Roll call', 'Work report', 'Accident'])
      await press(name, 'checkbox');
    await submit();

    expect(screen.getByText('Choose at least one record type')).toBeOnTheScreen();
    expect(services.exportFiles.filesByUri.size).toBe(0);
  });

  it('writes no file without a vehicle', async () => {
    const { press, submit, services } = await openExport([
      buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Hijet' }),
      buildRollCall(),
    ]);

    await press('Every', 'checkbox');
    await press('Hijet', 'checkbox');
    await submit();

    expect(screen.getByText('Choose at least one vehicle')).toBeOnTheScreen();
    expect(services.exportFiles.filesByUri.size).toBe(0);
  });

  it('writes no file when no record matches', async () => {
    const { submit, services } = await openExport([]);

    await submit();

    expect(screen.getByText('No records match')).toBeOnTheScreen();
    expect(services.exportFiles.filesByUri.size).toBe(0);
  });
});

describe('the connection', () => {
  it('includes a record that this phone had not pulled yet', async () => {
    const { driver, submit, getPdfHtml } = await openExport([], ({ api }) =>
      api.setFailure('network', '/ws'),
    );
    await driver.putRecords([buildAccident({ location: 'From the second phone' })]);

    await submit();

    expect(getPdfHtml()).toContain('From the second phone');
  });

  it('shows progress while it syncs', async () => {
    const { api, submit } = await openExport();
    api.setDelay(5000);

    await submit();

    expect(screen.getByText('Fetching your latest records…')).toBeOnTheScreen();
  });

  it('warns before an export when the phone is offline', async () => {
    const { setOnline } = await openExport();

    await setOnline(false);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it.each(['network', 'timeout', 'service_unavailable'])(
    'offers a retry and writes no file after the failure %s',
    async (failure) => {
      const { api, submit, services, t } = await openExport();
      api.setFailure(failure);

      await submit();

      expect(
        await screen.findByText(t(`errors.${failure}`), {}, { timeout: 20_000, interval: 5000 }),
      ).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
      expect(services.exportFiles.filesByUri.size).toBe(0);
    },
  );

  it('opens no share sheet after the driver has left the screen', async () => {
    const { api, press, submit, advanceTime, listSharedNames } = await openExport();
    api.setDelay(1000);

    await submit();
    await press('Back');
    await advanceTime(10_000);

    expect(listSharedNames()).toEqual([]);
  });

  it('writes no PDF when a photo fails to download', async () => {
    const { api, submit, services } = await openExport([
      buildAccident({ photoUrls: [MISSING_PHOTO_URL] }),
    ]);
    api.setFailure('network', '/media');

    await submit();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(services.printing.createdPdfs).toEqual([]);
  });
});

describe('the result', () => {
  it('prints the PDF', async () => {
    const { press, submit, services } = await openExport();
    await submit();

    await press('Print');

    expect(services.printing.printedFiles).toEqual([
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ]);
  });

  it('shares one CSV file of the ZIP alone', async () => {
    const { press, submit, listSharedNames } = await openExport();
    await press('CSV', 'radio');
    await submit('Export CSV');

    await press('Share Roll call');

    expect(listSharedNames()).toEqual([
      'keiroku_2027-03-01_2027-03-31.zip',
      'roll-calls_2027-03-01_2027-03-31.csv',
    ]);
  });

  it('says that a photo is not on the server', async () => {
    const { submit } = await openExport([buildAccident({ photoUrls: [MISSING_PHOTO_URL] })]);

    await submit();

    expect(screen.getByText('1 photo is not in the PDF')).toBeOnTheScreen();
  });

  it('reports a share sheet that fails to open', async () => {
    const { submit, services, t } = await openExport();
    services.sharing.shareFile = () => Promise.reject(new Error('No activity'));

    await submit();

    expect(screen.getByText(t('errors.unknown'))).toBeOnTheScreen();
  });

  it('returns to the form with the selection unchanged', async () => {
    const { press, submit } = await openExport();
    await press('Last 12 months', 'radio');
    await submit();

    await press('Change the selection');

    expect(screen.getByRole('radio', { name: 'Last 12 months' })).toBeChecked();
  });
});
