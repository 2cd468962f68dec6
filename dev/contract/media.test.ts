import { describeContract, expectError } from './describeContract';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 1);
const MEDIA_ID = crypto.randomUUID();
const MEDIA_URL = `/media/${MEDIA_ID}`;

function uploadFile({ http }, bytes) {
  const formData = new FormData();
  formData.append('id', MEDIA_ID);
  formData.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return http.post('/media', formData);
}

async function downloadFile({ http }) {
  const { headers, data } = await http.get(MEDIA_URL, { responseType: 'arraybuffer' });
  return { contentType: headers['content-type'], bytes: new Uint8Array(data) };
}

describeContract(({ signUp }) => {
  describe('POST /media', () => {
    it('returns a relative URL', async () => {
      const response = await uploadFile(await signUp(), JPEG_BYTES);

      expect(response).toMatchObject({ status: 200, data: { url: MEDIA_URL } });
    });

    it('keeps the first file when an id is repeated', async () => {
      const driver = await signUp();
      await uploadFile(driver, JPEG_BYTES);

      expect((await uploadFile(driver, PNG_BYTES)).status).toBe(200);

      expect((await downloadFile(driver)).bytes).toEqual(JPEG_BYTES);
    });

    it('rejects content that is neither JPEG nor PNG', async () => {
      const driver = await signUp();

      expectError(await uploadFile(driver, 'GIF89a'), 415, 'unsupported_media_type');
      expect((await driver.http.get(MEDIA_URL)).status).toBe(404);
    });

    it('rejects a file over 10 MB', async () => {
      const driver = await signUp();
      const bytes = new Uint8Array(10 * 1024 * 1024 + 1);
      bytes.set(JPEG_BYTES);

      expectError(await uploadFile(driver, bytes), 413, 'payload_too_large');
      expect((await driver.http.get(MEDIA_URL)).status).toBe(404);
    });
  });

  describe('GET /media/{id}', () => {
    it('returns the file with the type of its content', async () => {
      const driver = await signUp();
      await uploadFile(driver, PNG_BYTES);

      expect(await downloadFile(driver)).toEqual({ contentType: 'image/png', bytes: PNG_BYTES });
    });

    it("hides another user's file", async () => {
      await uploadFile(await signUp(), JPEG_BYTES);
      const { http } = await signUp();

      expectError(await http.get(MEDIA_URL), 404, 'not_found');
    });
  });
});
