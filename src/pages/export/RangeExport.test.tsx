import { act, screen } from '@testing-library/react-native';

import {
  buildAccident,
  buildInstant,
  buildRollCall,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { combineDateAndTime } from '../../domain/dates';

const MISSING_PHOTO_URL = '/media/00000000-0000-4000-8000-00000000aaaa';

async function openExport(records = [buildRollCall()]) {
  const app = await renderApp({ records: [buildVehicle(), ...records] });
  await app.press('Export');
  return {
    ...app,
    async submit(name = 'Export PDF') {
      await app.press(name);
      await app.advanceTime(100);
    },
    async pickDate(label, date) {
      await app.press(new RegExp(`^${label},`));
      await act(() =>
        app.services.DatePicker.getOpenPicker().onConfirm(combineDateAndTime(date, '12:00')),
      );
    },
    getPdfHtml: () => app.services.printing.createdPdfs.at(-1).html,
    listSharedNames: () => app.services.sharing.sharedFiles.map(({ name }) => name),
  };
}

describe('the selection', () => {
  it('starts with the month that Summary shows', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('tab', { name: 'Summary' }));
    await user.press(getButton('Previous month'));

    await user.press(getButton('Export'));

    expect(getButton('From, 1 Feb 2027')).toBeOnTheScreen();
    expect(getButton('To, 28 Feb 2027')).toBeOnTheScreen();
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
});

describe('a rejected selection', () => {
  it('writes no file for a range over three years', async () => {
    const { pickDate, submit, services } = await openExport();

    await pickDate('From', '2024-03-31');
    await submit();

    expect(screen.getByText(/^One export covers 3 years at most/)).toBeOnTheScreen();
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

  it('offers a retry and writes no file when the server refuses', async () => {
    const { api, submit, services, t } = await openExport();
    api.setFailure('service_unavailable');

    await submit();

    expect(screen.getByText(t('errors.service_unavailable'))).toBeOnTheScreen();
    expect(getButton('Try again')).toBeOnTheScreen();
    expect(services.exportFiles.filesByUri.size).toBe(0);
  });

  it('opens no share sheet after the driver has left the screen', async () => {
    const { api, press, submit, advanceTime, listSharedNames } = await openExport();
    api.setDelay(1000);

    await submit();
    await press('Back');
    await advanceTime(10_000);

    expect(listSharedNames()).toEqual([]);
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
