import { buildVehicle, buildWorkReport } from '../dev/sampleData/recordBuilders';
import { expect, test } from './support/fixtures';

const records = [
  buildVehicle(),
  buildWorkReport({
    date: '2027-03-01',
    salesYen: 30_000,
    expenses: [{ category: 'fuel', amountYen: 4000 }],
  }),
  buildWorkReport({
    date: '2027-03-02',
    salesYen: 25_000,
    expenses: [{ category: 'toll', amountYen: 6000 }],
  }),
];

test('net income is sales less expenses, also offline @acceptance-06', async ({ startApp }) => {
  const { page, setAirplaneMode, restart } = await startApp({ records });
  await setAirplaneMode(true);
  await restart();

  await page.getByRole('tab', { name: 'Summary' }).click();

  await expect(page.getByTestId('net-income')).toHaveText('¥45,000');
});
