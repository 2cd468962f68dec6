import { settle, setUpPhone, TestPhone } from '../../../dev/testing/TestPhone';
import { selectUser } from '../../redux/selectors/session';
import { updateProfile } from '../../redux/thunks/session';

it('delivers names that were changed offline to a second phone', async () => {
  const { api, driver, phone } = await setUpPhone();
  const secondPhone = await TestPhone.signIn(api, driver);
  phone.services.network.setOnline(false);
  await phone.dispatch(updateProfile({ businessName: ' Test Cargo ' }));
  await phone.restart();

  await phone.reconnect();
  await secondPhone.sync();

  expect(selectUser(secondPhone.state)).toMatchObject({
    displayName: 'Test Driver',
    businessName: 'Test Cargo',
  });
});

it('keeps a name that was changed while the old one was being fetched', async () => {
  const { phone } = await setUpPhone();
  phone.beforeNextResponse('GET /account', () =>
    phone.dispatch(updateProfile({ displayName: 'Demo Driver' })),
  );

  await phone.sync();
  await settle();

  expect(selectUser(phone.state).displayName).toBe('Demo Driver');
});
