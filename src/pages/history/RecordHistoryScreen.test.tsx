import { screen } from '@testing-library/react-native';

import { buildRollCall, buildVehicle } from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const HEALTH_CHANGE = 'Health: from Good to Fair';

function renderWithRollCall() {
  return renderApp({ records: [buildVehicle(), buildRollCall()] });
}

function openForm({ user }: App) {
  return user.press(getButton(/^Pre roll call, /));
}

async function editHealth(app: App) {
  await openForm(app);
  await app.user.press(screen.getByRole('radio', { name: 'Fair' }));
  await app.user.press(getButton('Save roll call'));
}

async function openHistory(app: App) {
  await openForm(app);
  await app.user.press(getButton(/^Change history/));
}

it('shows the old and the new value of an edit, with its time', async () => {
  const app = await renderWithRollCall();
  await editHealth(app);

  await openHistory(app);

  expect(await screen.findByLabelText(HEALTH_CHANGE)).toBeOnTheScreen();
  expect(screen.getByText('15 Mar 2027 8:00')).toBeOnTheScreen();
});

it('shows the content of the first version on request', async () => {
  const app = await renderWithRollCall();
  await openHistory(app);

  await app.user.press(await screen.findByRole('button', { name: 'Show what was recorded' }));

  expect(screen.getByText('0.00 mg/L')).toBeOnTheScreen();
});

it('includes an edit that the server has not received', async () => {
  const app = await renderWithRollCall();
  app.api.setFailure('service_unavailable');
  await editHealth(app);
  app.api.setFailure(null);

  await openHistory(app);

  expect(await screen.findByLabelText(HEALTH_CHANGE)).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

it('loads after a failure when the driver tries again', async () => {
  const app = await renderWithRollCall();
  app.api.setFailure('service_unavailable');
  await openHistory(app);
  await screen.findByText('Could not load the history');
  app.api.setFailure(null);

  await app.user.press(getButton('Try again'));

  expect(await screen.findByText('Current')).toBeOnTheScreen();
});
