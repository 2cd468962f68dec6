import { buildAccident, buildRollCall, TEST_NOW } from '../../../dev/sampleData/recordBuilders';
import { SAMPLE_PHOTO_URI } from '../../../dev/standIns/createMemoryImagePicker';
import { settle, setUpPhone, TestPhone } from '../../../dev/testing/TestPhone';
import { HOUR_MS } from '../../domain/dates';
import { getMediaId } from '../../domain/records/photoUrls';
import { selectPhotoState, selectSyncStatus } from '../../redux/selectors/sync';
import { setLocalValue } from '../../redux/thunks/localValues';
import {
  addPhoto,
  discardPhoto,
  loadPhotoBase64,
  loadPhotoUri,
  uploadPhotoNow,
} from '../../redux/thunks/photos';

const SAMPLE_BASE64 = SAMPLE_PHOTO_URI.split(',')[1];

async function setUpPhoto() {
  const environment = await setUpPhone();
  const url = await environment.phone.dispatch(addPhoto(SAMPLE_PHOTO_URI));
  return { ...environment, url, accident: buildAccident({ photoUrls: [url] }) };
}

function hasFile({ services }, url) {
  return services.photoFiles.rows.has(getMediaId(url));
}

describe('upload', () => {
  it('makes a photo available on a second phone', async () => {
    const { api, driver, phone, url, accident } = await setUpPhoto();
    await phone.save(accident);
    await phone.sync();

    const secondPhone = await TestPhone.signIn(api, driver);

    expect(await secondPhone.dispatch(loadPhotoBase64(url))).toBe(SAMPLE_BASE64);
  });

  it('waits until a saved record holds the photo', async () => {
    const { phone } = await setUpPhoto();

    await phone.sync();

    expect(phone.requests).not.toContain('POST /media');
  });

  it('keeps the file and the pending badge after a failure, and succeeds later', async () => {
    const { api, phone, url, accident } = await setUpPhoto();
    api.setFailure('timeout', '/media');
    await phone.save(accident);
    await settle();
    expect(selectPhotoState(phone.state, url)).toBe('failed');
    expect(phone.getRecord(accident).isPending).toBe(true);

    api.setFailure(null);
    await jest.runOnlyPendingTimersAsync();

    expect(selectPhotoState(phone.state, url)).toBe('uploaded');
    expect(phone.getRecord(accident).isPending).toBe(false);
  });

  it('does not hold back other records while it fails', async () => {
    const { api, phone, accident } = await setUpPhoto();
    api.setFailure('timeout', '/media');

    await phone.saveOffline(accident, buildRollCall());
    await phone.reconnect();

    expect(phone.getRecord(buildRollCall()).isPending).toBe(false);
  });

  it('reports a full quota, and sets no timer to send the photo again', async () => {
    const { api, phone, accident } = await setUpPhoto();
    api.setFailure('quota_exceeded', '/media');

    await phone.save(accident);
    await settle();

    expect(selectSyncStatus(phone.state).errorCode).toBe('quota_exceeded');
    expect(jest.getTimerCount()).toBe(0);
  });

  it("sends both offline photos after the document directory's path changes", async () => {
    const { driver, phone, url } = await setUpPhoto();
    const photoUrls = [url, await phone.dispatch(addPhoto(SAMPLE_PHOTO_URI))];
    const getPhotoUri = jest.spyOn(phone.services.photoFiles, 'getPhotoUri');
    getPhotoUri.mockImplementation(async (mediaId) => `file:///old/${mediaId}.jpg`);
    await phone.saveOffline(buildAccident({ photoUrls }));

    getPhotoUri.mockImplementation(async (mediaId) => `file:///new/${mediaId}.jpg`);
    await phone.restart();
    await phone.reconnect();

    for (const photoUrl of photoUrls) expect((await driver.http.get(photoUrl)).status).toBe(200);
    expect([...phone.services.storage.rows.values()].join()).not.toContain('file://');
  });

  it('sends the photo of an edit that lost, which the history still shows', async () => {
    const { api, driver, phone, url, accident } = await setUpPhoto();
    await driver.putRecords([buildAccident({ id: accident.id })], TEST_NOW + HOUR_MS);
    api.setFailure('timeout', '/media');
    await phone.save(accident);
    await phone.sync();
    expect(phone.getRecord(accident).data.photoUrls).toEqual([]);

    api.setFailure(null);
    await phone.restart();
    await phone.sync();

    expect((await driver.http.get(url)).status).toBe(200);
  });

  it('does not leave a record pending for a file that is gone', async () => {
    const { phone, url, accident } = await setUpPhoto();
    await phone.services.photoFiles.deletePhoto(getMediaId(url));

    await phone.save(accident);
    await phone.sync();

    expect(phone.getRecord(accident).isPending).toBe(false);
  });

  it('sends a photo that no record holds on request', async () => {
    const { driver, phone, url } = await setUpPhoto();

    await phone.dispatch(uploadPhotoNow(url));

    expect((await driver.http.get(url)).status).toBe(200);
  });
});

describe('download', () => {
  async function setUpServerPhoto() {
    const { driver, phone } = await setUpPhone();
    return { phone, url: await driver.uploadPhoto(Buffer.from(SAMPLE_BASE64, 'base64')) };
  }

  it('keeps the file for use offline', async () => {
    const { phone, url } = await setUpServerPhoto();
    const uri = await phone.dispatch(loadPhotoUri(url));

    phone.services.network.setOnline(false);

    expect(await phone.dispatch(loadPhotoUri(url))).toBe(uri);
  });

  it("does not store a captive portal's page as the photo", async () => {
    const { phone, url } = await setUpServerPhoto();
    phone.intercept('GET /media', async () => ({ status: 200, data: new ArrayBuffer(8) }));

    await expect(phone.dispatch(loadPhotoUri(url))).rejects.toMatchObject({ code: 'network' });

    expect(hasFile(phone, url)).toBe(false);
  });

  it('reports a photo that the other phone has not uploaded yet', async () => {
    const { api, driver, url } = await setUpPhoto();
    const secondPhone = await TestPhone.signIn(api, driver);

    await expect(secondPhone.dispatch(loadPhotoUri(url))).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('clean-up', () => {
  it('deletes a discarded photo', async () => {
    const { phone, url } = await setUpPhoto();

    await phone.dispatch(discardPhoto(url));

    expect(hasFile(phone, url)).toBe(false);
  });

  it('does not discard a photo that a stored record holds', async () => {
    const { phone, url, accident } = await setUpPhoto();
    await phone.saveOffline(accident);

    await phone.dispatch(discardPhoto(url));

    expect(hasFile(phone, url)).toBe(true);
  });

  it('deletes at launch the photo of a form that was never saved', async () => {
    const { phone, url } = await setUpPhoto();

    await phone.restart();

    expect(hasFile(phone, url)).toBe(false);
  });

  it('keeps at launch the photo of a stored form draft', async () => {
    const { phone, url } = await setUpPhoto();
    await phone.dispatch(setLocalValue('accidentDraft', { photoUrls: [url] }));

    await phone.restart();

    expect(hasFile(phone, url)).toBe(true);
  });
});
