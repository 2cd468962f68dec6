import { screen } from '@testing-library/react-native';

import { SAMPLE_PHOTO_URI } from '../../../dev/standIns/createMemoryImagePicker';
import { openAccidentForm } from '../../../dev/testing/openAccidentForm';
import { renderApp } from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../domain/dates';

async function openFormWithLibrary(photoCount: number) {
  const form = await openAccidentForm();
  form.services.imagePicker.selectImages = async () => Array(photoCount).fill(SAMPLE_PHOTO_URI);
  return form;
}

/** Saves a serious accident, which Home lists, and opens it again. */
async function saveAndReopen({ choose, press }: Awaited<ReturnType<typeof openAccidentForm>>) {
  await choose('Street', 'Hit from behind', 'Serious', 'Nobody', 'Cargo');
  await press('Save accident');
  await press(/^Accident report/);
}

describe('adding', () => {
  it('stops at five photos', async () => {
    const { press } = await openFormWithLibrary(6);
    await press('Camera');

    await press('Library');

    expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(5);
    expect(screen.queryByRole('button', { name: 'Camera' })).not.toBeOnTheScreen();
  });

  it('explains a denied permission and still saves', async () => {
    const { press, saveMinorAccident, services, driver } = await openAccidentForm();
    services.imagePicker.isDenied = true;

    await press('Camera');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    await saveMinorAccident();
    expect(await driver.listRecords('accident')).toMatchObject([{ data: { photoUrls: [] } }]);
  });

  it('blocks saving until the picked photos are in the form', async () => {
    const { press, saveMinorAccident, services, driver } = await openAccidentForm();
    services.imagePicker.selectImages = () => new Promise(() => {});
    await press('Camera');

    await saveMinorAccident();

    expect(screen.getByRole('button', { name: 'Save accident' })).toBeBusy();
    expect(await driver.listRecords('accident')).toEqual([]);
  });

  it('blocks sending feedback until its screenshot is in the form', async () => {
    const { user, services, t } = await renderApp();
    services.imagePicker.selectImages = () => new Promise(() => {});
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    await user.press(screen.getByRole('button', { name: t('settings.feedback') }));

    await user.press(screen.getByRole('button', { name: 'Library' }));

    expect(screen.getByRole('button', { name: t('feedback.send') })).toBeDisabled();
  });

  it('keeps the first photo when the second cannot be stored', async () => {
    const { press, services } = await openAccidentForm();
    services.imagePicker.selectImages = async () => [SAMPLE_PHOTO_URI, 'file:///unreadable.jpg'];

    await press('Library');

    expect(screen.getByText('Could not add the photo')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(1);
  });
});

it('removes a photo after a confirmation', async () => {
  const { press } = await openFormWithLibrary(2);
  await press('Library');
  await press('Remove Photo 1');

  await press('Remove');

  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(1);
});

it('pages through the full-screen preview', async () => {
  const { press } = await openFormWithLibrary(2);
  await press('Library');
  await press(/^Photo 1/);

  await press('Next photo');

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

describe('a failed upload', () => {
  async function failUpload() {
    const form = await openAccidentForm();
    form.api.setFailure('internal', '/media');
    await form.press('Camera');
    await saveAndReopen(form);
    expect(screen.getByRole('button', { name: /^Photo 1, Upload failed/ })).toBeOnTheScreen();
    form.api.setFailure(null);
    return form;
  }

  it('is retried by itself', async () => {
    const { advanceTime } = await failUpload();

    await advanceTime(MINUTE_MS);

    expect(await screen.findByRole('button', { name: 'Photo 1, Uploaded' })).toBeOnTheScreen();
  });

  it('can be retried at once', async () => {
    const { press } = await failUpload();

    await press('Upload now');

    expect(screen.getByRole('button', { name: 'Photo 1, Uploaded' })).toBeOnTheScreen();
  });
});

it('downloads a photo that this phone lacks once the signal returns', async () => {
  const form = await openAccidentForm();
  await form.press('Camera');
  await saveAndReopen(form);
  await form.press('Back');
  const { photoFiles } = form.services;
  await Promise.all([...photoFiles.rows.keys()].map(photoFiles.deletePhoto));
  await form.setOnline(false);
  await form.press(/^Accident report/);
  expect(screen.getByText('Could not load the photo')).toBeOnTheScreen();

  await form.setOnline(true);

  expect(await screen.findByRole('button', { name: 'Photo 1, Uploaded' })).toBeOnTheScreen();
});
