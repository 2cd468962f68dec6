import { generateCredentials } from '../sampleData/DriverClient';
import { buildVehicle } from '../sampleData/recordBuilders';
import { describeContract, expectError, waitForValue } from './describeContract';

const NEW_PASSWORD = 'another-password';

describeContract(({ createAnonymousClient, getImplementation, signUp, signIn }) => {
  const post = (path, body) => createAnonymousClient().post(path, body);
  const logIn = ({ email, password }) => post('/auth/login', { email, password });

  describe('POST /auth/signup', () => {
    it('returns a token and the new user', async () => {
      const credentials = generateCredentials();

      const response = await post('/auth/signup', { ...credentials, displayName: 'Test Driver' });

      expect(response.status).toBe(201);
      expect(response.data).toEqual({
        token: expect.any(String),
        user: {
          id: expect.any(String),
          email: credentials.email,
          displayName: 'Test Driver',
          businessName: '',
          createdAt: expect.any(String),
        },
      });
    });

    it('rejects a registered address, however it is typed', async () => {
      const { email } = await signUp();
      const credentials = { email: ` ${email.toUpperCase()} `, password: NEW_PASSWORD };

      expectError(await post('/auth/signup', credentials), 409, 'email_taken');
      expect((await logIn(credentials)).status).toBe(401);
    });

    it('rejects a password of 7 characters', async () => {
      const credentials = { ...generateCredentials(), password: '1234567' };

      expectError(await post('/auth/signup', credentials), 422, 'validation_failed', 'password');
      expect((await logIn(credentials)).status).toBe(401);
    });

    it('rejects a malformed address', async () => {
      const credentials = { ...generateCredentials(), email: 'driver.example.com' };

      expectError(await post('/auth/signup', credentials), 422, 'validation_failed', 'email');
    });
  });

  describe('POST /auth/login', () => {
    it('returns a token and the user', async () => {
      const driver = await signUp();

      const response = await logIn(driver);

      expect(response.status).toBe(200);
      expect(response.data).toEqual({ token: expect.any(String), user: driver.user });
    });

    it('rejects a wrong password', async () => {
      const { email } = await signUp();

      expectError(await logIn({ email, password: NEW_PASSWORD }), 401, 'invalid_credentials');
    });

    it('rejects an unknown address in the same way', async () => {
      expectError(await logIn(generateCredentials()), 401, 'invalid_credentials');
    });
  });

  describe('POST /auth/logout', () => {
    it('revokes only the token of the request', async () => {
      const driver = await signUp();
      const otherSession = await signIn(driver);

      expect((await driver.http.post('/auth/logout')).status).toBe(204);

      expectError(await driver.http.get('/account'), 401, 'unauthorized');
      expect((await otherSession.http.get('/account')).status).toBe(200);
    });
  });

  describe('POST /auth/reset', () => {
    it('accepts an unknown address', async () => {
      expect((await post('/auth/reset', generateCredentials())).status).toBe(202);
    });
  });

  describe('POST /auth/reset/confirm', () => {
    async function requestCode({ email }) {
      await post('/auth/reset', { email, language: 'en' });
      const { sentMail } = getImplementation();
      const mail = await waitForValue(() => sentMail.find(({ to }) => to === email));
      return /\d{8}/.exec(mail.text)[0];
    }

    function confirmReset({ email }, code, password = NEW_PASSWORD) {
      return post('/auth/reset/confirm', { email, code, password });
    }

    it('sets the new password', async () => {
      const driver = await signUp();

      expect((await confirmReset(driver, await requestCode(driver))).status).toBe(204);

      expect((await logIn({ email: driver.email, password: NEW_PASSWORD })).status).toBe(200);
    });

    it('revokes existing tokens', async () => {
      const driver = await signUp();

      await confirmReset(driver, await requestCode(driver));

      expectError(await driver.http.get('/account'), 401, 'unauthorized');
    });

    it('rejects a used code', async () => {
      const driver = await signUp();
      const code = await requestCode(driver);
      await confirmReset(driver, code);

      expectError(await confirmReset(driver, code, driver.password), 400, 'invalid_reset_code');
      expect((await logIn(driver)).status).toBe(401);
    });

    it('rejects the correct code after five wrong ones', async () => {
      const driver = await signUp();
      const code = await requestCode(driver);
      const wrongCode = code === '00000000' ? '11111111' : '00000000';
      await Promise.all(Array.from({ length: 5 }, () => confirmReset(driver, wrongCode)));

      expectError(await confirmReset(driver, code), 400, 'invalid_reset_code');
      expect((await logIn(driver)).status).toBe(200);
    });
  });

  describe('GET /account', () => {
    it('returns the user', async () => {
      const { http, user } = await signUp();

      expect((await http.get('/account')).data).toEqual(user);
    });
  });

  describe('PATCH /account', () => {
    it('changes only the name that is sent', async () => {
      const { http, user } = await signUp();
      await http.patch('/account', { displayName: 'Test Driver' });

      const response = await http.patch('/account', { businessName: 'テスト運送' });

      expect(response.data).toEqual({
        ...user,
        displayName: 'Test Driver',
        businessName: 'テスト運送',
      });
    });

    it('rejects a name of 101 characters', async () => {
      const { http, user } = await signUp();

      const response = await http.patch('/account', { displayName: 'あ'.repeat(101) });

      expectError(response, 422, 'validation_failed', 'displayName');
      expect((await http.get('/account')).data).toEqual(user);
    });
  });

  describe('DELETE /account', () => {
    const deleteAccount = ({ http }, password) => http.delete('/account', { data: { password } });

    it('tells other sessions that the account was deleted', async () => {
      const driver = await signUp();
      const otherSession = await signIn(driver);

      expect((await deleteAccount(driver, driver.password)).status).toBe(204);

      expectError(await otherSession.http.get('/sync'), 401, 'account_deleted');
    });

    it('lets the address start again with no records', async () => {
      const driver = await signUp();
      await driver.putRecords([buildVehicle()]);
      await deleteAccount(driver, driver.password);

      await post('/auth/signup', { email: driver.email, password: driver.password });

      expect(await (await signIn(driver)).pullRows()).toEqual([]);
    });

    it('rejects a wrong password', async () => {
      const driver = await signUp();

      expectError(await deleteAccount(driver, NEW_PASSWORD), 403, 'wrong_password');
      expect((await driver.http.get('/account')).status).toBe(200);
    });
  });
});
