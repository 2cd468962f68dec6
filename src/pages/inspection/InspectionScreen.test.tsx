import { act, screen, within } from '@testing-library/react-native';

import {
  buildInspection,
  buildInspectionItems,
  buildVehicle,
  TEST_DATE,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { combineDateAndTime } from '../../domain/dates';

async function openInspection(options) {
  const app = await renderApp(options);
  await app.user.press(getButton(/^Inspection,/));
  return app;
}

function getAnswer(item, result) {
  return within(screen.getByLabelText(item)).getByRole('radio', { name: result });
}

async function pickWorkDate({ user, services }, date) {
  await user.press(getButton(/^Work date/));
  await act(() => services.DatePicker.getOpenPicker().onConfirm(combineDateAndTime(date, '12:00')));
}

it('blocks saving while a legal item is unanswered', async () => {
  const { user, driver } = await openInspection();

  await user.press(getButton('Save inspection'));

  expect(screen.getAllByText('Answer this legal item')).toHaveLength(17);
  expect(await driver.listRecords('inspection')).toEqual([]);
});

it('permits with caution when a recommended item is NG', async () => {
  const { user } = await openInspection();
  await user.press(getButton('All OK'));

  await user.press(getAnswer('Wheel nuts', 'NG'));

  expect(screen.getByText('Permitted with caution')).toBeOnTheScreen();
});

it('saves the note of an NG item', async () => {
  const { user, driver } = await openInspection();
  await user.press(getButton('All OK'));
  await user.press(getAnswer('Wheel nuts', 'NG'));
  await user.paste(screen.getByLabelText('Note on Wheel nuts'), 'Rear left');

  await user.press(getButton('Save inspection'));

  const [{ data }] = await driver.listRecords('inspection');
  expect(data.items).toContainEqual({ code: 'wheel_nuts', result: 'ng', note: 'Rear left' });
});

it('lists the NG items of the previous inspection', async () => {
  const items = buildInspectionItems({ code: 'tire_wear', result: 'ng', note: 'Front left' });

  await openInspection({
    records: [buildVehicle(), buildInspection({ date: '2027-02-27', items })],
  });

  expect(screen.getByText('Abnormal tire wear · Front left')).toBeOnTheScreen();
});

it('asks before saving the brakes as N/A', async () => {
  const { user, driver } = await openInspection();
  await user.press(getButton('All OK'));
  await user.press(getAnswer('Parking brake travel', 'N/A'));

  await user.press(getButton('Save inspection'));

  expect(screen.getByText('Save legal items as N/A?')).toBeOnTheScreen();
  expect(await driver.listRecords('inspection')).toEqual([]);
});

it('saves coolant as N/A without asking', async () => {
  const { user, driver } = await openInspection();
  await user.press(getButton('All OK'));
  await user.press(getAnswer('Coolant level', 'N/A'));

  await user.press(getButton('Save inspection'));

  expect(await driver.listRecords('inspection')).toHaveLength(1);
});

it('opens the existing inspection of the day', async () => {
  const items = buildInspectionItems({ code: 'tire_wear', result: 'ng' });

  await openInspection({ records: [buildVehicle(), buildInspection({ items })] });

  expect(getAnswer('Abnormal tire wear', 'NG')).toBeChecked();
});

it('moves a saved inspection to another date', async () => {
  const app = await openInspection({ records: [buildVehicle(), buildInspection()] });
  await pickWorkDate(app, '2027-03-14');

  await app.user.press(getButton('Save inspection'));

  expect(await app.driver.listRecords('inspection')).toMatchObject([
    { data: { date: '2027-03-14' } },
  ]);
});

it('refuses to move an inspection to a date that has one', async () => {
  const records = [buildVehicle(), buildInspection({ date: '2027-03-14' }), buildInspection()];
  const app = await openInspection({ records });
  await pickWorkDate(app, '2027-03-14');

  await app.user.press(getButton('Save inspection'));

  expect(getButton('Open the existing record')).toBeOnTheScreen();
  const saved = await app.driver.listRecords('inspection');
  expect(saved.map(({ data }) => data.date)).toEqual(['2027-03-14', TEST_DATE]);
});

it('keeps the form and its answers when the phone cannot store the record', async () => {
  const { user, services } = await openInspection();
  await user.press(getButton('All OK'));
  services.storage.shouldFailWrites = true;

  await user.press(getButton('Save inspection'));

  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
  expect(getAnswer('Wheel nuts', 'OK')).toBeChecked();
});

it('asks before leaving with unsaved answers', async () => {
  const { user } = await openInspection();
  await user.press(getButton('All OK'));

  await user.press(getButton('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
