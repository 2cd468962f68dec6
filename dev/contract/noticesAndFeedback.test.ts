import { buildNotice } from '../sampleData/notices';
import { describeContract, expectError } from './describeContract';

describeContract(({ getImplementation, signUp }) => {
  async function publishNotice(overrides) {
    const notice = buildNotice(overrides);
    await getImplementation().publishNotice(notice);
    return notice;
  }

  async function listNotices({ http }, ...expectedNotices) {
    const { notices } = (await http.get('/notices')).data;
    return notices.filter(({ id }) => expectedNotices.some((notice) => notice.id === id));
  }

  describe('GET /notices', () => {
    it('returns a notice as unread', async () => {
      const notice = await publishNotice({ titleEn: 'Title', bodyEn: 'Body' });

      expect(await listNotices(await signUp(), notice)).toEqual([
        { ...notice, publishedAt: expect.any(String), readAt: null },
      ]);
    });

    it('lists the newest notice first', async () => {
      const older = await publishNotice({ publishedAt: '2025-05-01T00:00:00Z' });
      const newer = await publishNotice({ publishedAt: '2025-06-01T00:00:00Z' });

      const notices = await listNotices(await signUp(), older, newer);

      expect(notices.map(({ id }) => id)).toEqual([newer.id, older.id]);
    });

    it('omits a notice with a future publishedAt', async () => {
      const notice = await publishNotice({ publishedAt: '2999-01-01T00:00:00Z' });

      expect(await listNotices(await signUp(), notice)).toEqual([]);
    });
  });

  describe('POST /notices/{id}/read', () => {
    it('marks the notice for this user only', async () => {
      const [notice, driver] = [await publishNotice(), await signUp()];

      expect((await driver.http.post(`/notices/${notice.id}/read`)).status).toBe(204);

      expect(await listNotices(driver, notice)).toMatchObject([{ readAt: expect.any(String) }]);
      expect(await listNotices(await signUp(), notice)).toMatchObject([{ readAt: null }]);
    });

    it('keeps the first readAt when it is repeated', async () => {
      const [notice, driver] = [await publishNotice(), await signUp()];
      await driver.http.post(`/notices/${notice.id}/read`);
      const notices = await listNotices(driver, notice);

      expect((await driver.http.post(`/notices/${notice.id}/read`)).status).toBe(204);

      expect(await listNotices(driver, notice)).toEqual(notices);
    });

    it('rejects an unknown id', async () => {
      const { http } = await signUp();

      expectError(await http.post(`/notices/${crypto.randomUUID()}/read`), 404, 'not_found');
    });
  });

  describe('POST /feedback', () => {
    const feedback = { id: crypto.randomUUID(), type: 'bug', text: 'Text', appVersion: '1.0.0' };

    it('accepts feedback, and a retry of it', async () => {
      const { http } = await signUp();

      expect((await http.post('/feedback', feedback)).status).toBe(201);
      expect((await http.post('/feedback', feedback)).status).toBe(201);
    });

    it.each([
      ['blank text', { text: ' ' }],
      ['text of 2,001 characters', { text: 'あ'.repeat(2001) }],
      ['an unknown type', { type: 'praise' }],
      ['an absolute screenshotUrl', { screenshotUrl: 'https://example.com/photo.jpg' }],
    ])('rejects %s', async (_name, overrides) => {
      const { http } = await signUp();

      const response = await http.post('/feedback', { ...feedback, ...overrides });

      expectError(response, 422, 'validation_failed', Object.keys(overrides)[0]);
    });
  });
});
