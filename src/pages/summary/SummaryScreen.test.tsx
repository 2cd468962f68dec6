import { screen } from '@testing-library/react-native';

import { buildVehicle, buildWorkReport } from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

const records = [
  buildVehicle(),
  buildWorkReport({ date: '2027-02-01', salesYen: 20_000 }),
  buildWorkReport({ date: '2027-03-01', salesYen: 22_000 }),
];

async function openSummary(options) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', { name: 'Summary' }));
  return app;
}

it('shows zeros for a month without reports', async () => {
  await openSummary();

  expect(screen.getByTestId('net-income')).toHaveTextContent('¥0');
  expect(screen.getByLabelText('Distance, 0 km')).toBeOnTheScreen();
});

it('shows the change from last month', async () => {
  await openSummary({ records });

  expect(screen.getByText('+10% on this point in Feb')).toBeOnTheScreen();
});

it('adds up the year', async () => {
  const { user } = await openSummary({ records });

  await user.press(screen.getByRole('radio', { name: 'Year' }));

  expect(screen.getByTestId('net-income')).toHaveTextContent('¥42,000');
});

it('opens a month from the year view', async () => {
  const { user } = await openSummary({ records });
  await user.press(screen.getByRole('radio', { name: 'Year' }));

  await user.press(getButton(/^February 2027/));

  expect(screen.getByTestId('net-income')).toHaveTextContent('¥20,000');
});

it('opens the report of a day', async () => {
  const { user } = await openSummary({ records });

  await user.press(getButton(/^Mon, 1 March/));

  expect(screen.getByDisplayValue('22,000')).toBeOnTheScreen();
});
