import { act, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  buildInspection,
  buildInstant,
  buildRollCall,
  buildVehicle,
  TEST_DATE,
  TEST_NOW,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { parseInstant } from '../../domain/dates';

async function openPreRollCall(options) {
  const app = await renderApp(options);
  await app.user.press(getButton(/^Pre roll call,/));
  return app;
}

async function saveWithReading(reading) {
  const { user, driver } = await openPreRollCall();
  await user.press(getButton('As usual'));
  await user.paste(screen.getByLabelText('Detector reading'), reading);
  await user.press(getButton('Save roll call'));
  return driver.listRecords('roll_call');
}

it('prefills no reading and no health answer', async () => {
  await openPreRollCall({ records: [buildVehicle(), buildRollCall({ date: '2027-03-14' })] });

  expect(screen.getByLabelText('Detector reading')).toHaveDisplayValue('');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('saves every legally required field after one tap on "As usual"', async () => {
  const { user, driver } = await openPreRollCall({ records: [buildVehicle(), buildInspection()] });

  await user.press(getButton('As usual'));
  await user.press(getButton('Save roll call'));

  const [{ data }] = await driver.listRecords('roll_call');
  expect(data).toMatchObject({
    at: expect.stringMatching(/^2027-03-15T08:00/),
    driverName: 'Test Driver',
    plate: '品川 480 り 12-34',
    conductorName: 'Test Driver',
    method: 'self',
    detectorUsed: true,
    alcoholMgL: 0,
    health: 'good',
    fatigue: 1,
    inspectionConfirmed: true,
    instructions: 'None',
    flagged: false,
  });
});

it('keeps a typed reading when "As usual" is tapped afterwards', async () => {
  const { user } = await openPreRollCall();
  await user.paste(screen.getByLabelText('Detector reading'), '0.15');

  await user.press(getButton('As usual'));

  expect(screen.getByLabelText('Detector reading')).toHaveDisplayValue('0.15');
});

it.each(['0,15', '０．１５'])('saves the reading %s as 0.15, flagged', async (reading) => {
  expect(await saveWithReading(reading)).toMatchObject([
    { data: { alcoholMgL: 0.15, flagged: true } },
  ]);
});

it.each([
  ['2.01', 'Enter 2 or less'],
  ['', 'Enter the reading from the detector'],
  ['abc', 'Enter a number such as 0.15'],
])('rejects the reading %j', async (reading, message) => {
  expect(await saveWithReading(reading)).toEqual([]);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('saves no reading when the detector was not used', async () => {
  const { user, driver } = await openPreRollCall();
  await user.press(getButton('As usual'));
  await user.press(screen.getByRole('switch', { name: 'Alcohol detector used' }));

  await user.press(getButton('Save roll call'));

  expect(await driver.listRecords('roll_call')).toMatchObject([
    { data: { detectorUsed: false, alcoholMgL: null } },
  ]);
});

it.each([
  ['Poor', 'You are not well'],
  ['4', 'You are very tired'],
])('warns about the answer %s', async (answer, warning) => {
  const { user } = await openPreRollCall();

  await user.press(screen.getByRole('radio', { name: answer }));

  expect(screen.getByText(warning)).toBeOnTheScreen();
});

describe('after midnight on a night shift', () => {
  const nightShift = {
    records: [
      buildVehicle(),
      buildInspection(),
      buildRollCall({ at: buildInstant(TEST_DATE, '22:00') }),
    ],
    now: parseInstant(buildInstant('2027-03-16', '05:00')),
  };

  it('gives the post roll call the work date', async () => {
    const { user, driver } = await renderApp(nightShift);

    await user.press(getButton(/^Post roll call,/));
    await user.press(getButton('As usual'));
    await user.press(getButton('Save roll call'));

    const saved = await driver.listRecords('roll_call');
    expect(saved.at(-1).data).toMatchObject({
      phase: 'post',
      date: TEST_DATE,
      at: expect.stringMatching(/^2027-03-16T05:00/),
    });
  });

  it('keeps the time of a post roll call that is moved back to the work date', async () => {
    const { user, driver, services } = await renderApp(nightShift);
    await user.press(getButton('Start today instead'));
    await user.press(getButton(/^Post roll call,/));
    await user.press(getButton('As usual'));
    await user.press(getButton(/^Work date/));
    await act(() => services.DatePicker.getOpenPicker().onConfirm(TEST_NOW));

    await user.press(getButton('Save roll call'));

    const saved = await driver.listRecords('roll_call');
    expect(saved.at(-1).data).toMatchObject({
      date: TEST_DATE,
      at: expect.stringMatching(/^2027-03-16T05:00/),
    });
  });

  it('rejects a post roll call that is dated before the pre roll call', async () => {
    const { user, driver, services } = await renderApp(nightShift);
    await user.press(getButton(/^Post roll call,/));
    await user.press(getButton('As usual'));
    await user.press(getButton(/^Conducted at: Date/));
    await act(() => services.DatePicker.getOpenPicker().onConfirm(TEST_NOW));

    await user.press(getButton('Save roll call'));

    expect(screen.getByText(/This is before the pre roll call/)).toBeOnTheScreen();
    expect(await driver.listRecords('roll_call')).toHaveLength(1);
  });

  it('shows an empty day after "Start today instead"', async () => {
    const { user } = await renderApp(nightShift);

    await user.press(getButton('Start today instead'));

    expect(getButton(/^Inspection, Not recorded/)).toBeOnTheScreen();
  });
});

it('offers the methods as separate options to a screen reader', async () => {
  const { user, services } = await openPreRollCall();
  services.systemSettings.isScreenReaderEnabled = async () => true;
  await user.press(getButton('Method, Self'));

  await user.press(screen.getByRole('radio', { name: 'Phone' }));

  expect(getButton('Method, Phone')).toBeOnTheScreen();
});

it('keeps the alcohol warning visible above the keypad', async () => {
  const keyboardState = jest.mocked(useKeyboardState);
  const { user } = await openPreRollCall();

  await keyboardState.withImplementation(
    (select) => select({ isVisible: true }),
    () => user.paste(screen.getByLabelText('Detector reading'), '0.15'),
  );

  expect(screen.getByText('Alcohol detected')).toBeOnTheScreen();
});
