import { act, screen } from '@testing-library/react-native';

import {
  buildAccident,
  buildInstant,
  buildVehicle,
  TEST_DATE,
  TEST_NOW,
} from '../../../dev/sampleData/recordBuilders';
import { SAMPLE_PHOTO_URI } from '../../../dev/standIns/createMemoryImagePicker';
import { getButton } from '../../../dev/testing/getButton';
import { openAccidentForm } from '../../../dev/testing/openAccidentForm';
import { renderApp } from '../../../dev/testing/renderApp';
import { HOUR_MS } from '../../domain/dates';

const DRAFT_ROW_NAME = /^Unsaved accident record/;

it('restores typed text from Home after the app is killed', async () => {
  const { user, press, restart } = await openAccidentForm();
  await user.paste(screen.getByLabelText('Other parties'), '品川 500 あ 12-34');

  await restart();

  await press(DRAFT_ROW_NAME);
  expect(screen.getByLabelText('Other parties')).toHaveDisplayValue('品川 500 あ 12-34');
});

it('resumes with the original time and photo', async () => {
  const { press, restart, saveMinorAccident, driver } = await openAccidentForm();
  await press('Camera');

  await restart(TEST_NOW + HOUR_MS);

  await press(DRAFT_ROW_NAME);
  await saveMinorAccident();
  expect(await driver.listRecords('accident')).toMatchObject([
    { data: { occurredAt: buildInstant(TEST_DATE, '08:00'), photoUrls: [expect.any(String)] } },
  ]);
});

it('starts an empty form from the shortcut and keeps the older draft', async () => {
  const { choose, press, restart, t } = await openAccidentForm();
  await choose('Street');
  await restart();

  await press(t('home.shortcuts.accident'));

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('');
  await press('Back');
  expect(getButton(DRAFT_ROW_NAME)).toBeOnTheScreen();
});

it('reports a conflict when another phone edited the accident after the draft began', async () => {
  const accident = buildAccident({ severity: 'serious', injuredCount: 0, damage: 'Bumper' });
  const { user, driver, restart } = await renderApp({ records: [buildVehicle(), accident] });
  await user.press(getButton(/^Accident report/));
  await user.paste(screen.getByLabelText('Cause'), 'Wet road');
  await act(() =>
    driver.putRecords([{ ...accident, data: { ...accident.data, damage: 'Door' } }], TEST_NOW),
  );
  await restart(TEST_NOW + HOUR_MS);
  await user.press(getButton(DRAFT_ROW_NAME));

  await user.press(getButton('Save accident'));

  expect(await driver.listRecords('accident')).toMatchObject([
    { hasConflict: true, data: { cause: 'Wet road' } },
  ]);
});

it('reopens with the photo that the camera took while the app was killed', async () => {
  const { press, restart, services } = await openAccidentForm();
  services.imagePicker.selectImages = () => new Promise(() => {});
  await press('Camera');
  services.imagePicker.pendingUris = [SAMPLE_PHOTO_URI];

  await restart();

  expect(screen.getByRole('button', { name: /^Photo 1, On this phone/ })).toBeOnTheScreen();
});

it('asks before leaving a restored draft', async () => {
  const { choose, press, restart } = await openAccidentForm();
  await choose('Street');
  await restart();
  await press(DRAFT_ROW_NAME);

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves no draft after saving', async () => {
  const { saveMinorAccident, restart } = await openAccidentForm();

  await saveMinorAccident();

  await restart();
  expect(screen.queryByRole('button', { name: DRAFT_ROW_NAME })).not.toBeOnTheScreen();
});

it('leaves no draft or photo file after discarding', async () => {
  const { press, restart, services } = await openAccidentForm();
  await press('Camera');
  await press('Back');

  await press('Discard');

  await restart();
  expect(screen.queryByRole('button', { name: DRAFT_ROW_NAME })).not.toBeOnTheScreen();
  expect(services.photoFiles.rows.size).toBe(0);
});

it('leaves no draft when the camera is cancelled on an untouched form', async () => {
  const { press, services } = await openAccidentForm();
  services.imagePicker.selectImages = async () => [];
  await press('Camera');

  await press('Back');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: DRAFT_ROW_NAME })).not.toBeOnTheScreen();
});
