import { act, screen } from '@testing-library/react-native';

import {
  buildExpiryItem,
  buildInstant,
  buildReminderRule,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  TEST_DATE,
  TEST_NOW,
  type SampleRecord,
} from '../../dev/sampleData/recordBuilders';
import { renderApp } from '../../dev/testing/renderApp';
import { returnToForeground } from '../../dev/testing/returnToForeground';
import { HOUR_MS } from '../domain/dates';

const RUNNING_DRIVE = buildWorkReport({
  endMeter: null,
  segments: [{ kind: 'drive', start: buildInstant(TEST_DATE, '08:00') }],
});

async function renderWithRecords(...records: SampleRecord[]) {
  const app = await renderApp({ records: [buildVehicle(), ...records] });
  const { notifications } = app.services;
  const getTapData = (index = 0) => notifications.listScheduled()[index]?.data ?? {};
  return {
    ...app,
    notifications,
    getTapData,
    tapNotification: (data = getTapData()) => act(async () => notifications.tap(data)),
    openSettings: () => app.user.press(screen.getByRole('tab', { name: 'Settings' })),
  };
}

describe('scheduling', () => {
  it('asks for the permission and schedules a rule that arrived by sync', async () => {
    const { notifications } = await renderWithRecords(
      buildReminderRule({ weekdays: [0, 3], time: '07:05' }),
    );

    expect(notifications.listScheduled()).toMatchObject(
      [0, 3].map((weekday) => ({
        channel: 'reminder',
        title: 'Time for the work report',
        trigger: { type: 'weekly', weekday, hour: 7, minute: 5 },
      })),
    );
  });

  it('does not ask for the permission while there is nothing to notify of', async () => {
    const { notifications } = await renderWithRecords();

    expect(await notifications.getPermissions()).toMatchObject({ status: 'undetermined' });
  });

  it('schedules both alerts of a running drive', async () => {
    const { notifications } = await renderWithRecords(RUNNING_DRIVE);

    expect(notifications.listScheduled()).toMatchObject(
      [4, 3.5].map((hours) => ({
        channel: 'driving',
        trigger: { epochMs: TEST_NOW + hours * HOUR_MS },
      })),
    );
  });

  it('translates pending notifications when the language changes', async () => {
    const { notifications, user, t, openSettings } = await renderWithRecords(
      buildReminderRule({ weekdays: [1] }),
    );
    await openSettings();
    await user.press(screen.getByRole('button', { name: t('settings.display') }));

    await user.press(screen.getByRole('radio', { name: '日本語' }));

    expect(notifications.listScheduled()).toMatchObject([{ title: '業務記録の時間です' }]);
  });

  it('cancels the expiry notifications of a vehicle that another phone deleted', async () => {
    const { notifications, driver } = await renderWithRecords(
      buildExpiryItem(),
      buildExpiryItem({ kind: 'license' }),
    );

    await act(() =>
      driver.putRecords([buildVehicle({ deletedAt: buildInstant(TEST_DATE, '08:00') })], TEST_NOW),
    );
    await returnToForeground();

    expect(notifications.listScheduled().map(({ title }) => title)).toEqual([
      'Driving licence is due in 30 days',
      'Driving licence is due today',
    ]);
  });

  it('cancels everything when the session ends', async () => {
    const { notifications, api } = await renderWithRecords(
      buildReminderRule(),
      buildExpiryItem(),
      RUNNING_DRIVE,
    );
    expect(notifications.listScheduled()).toHaveLength(6);

    api.setFailure('unauthorized');
    await returnToForeground();

    expect(notifications.listScheduled()).toEqual([]);
  });
});

describe('taps', () => {
  it.each([
    ['inspection', 'Daily inspection'],
    ['pre_roll_call', 'Pre roll call'],
    ['post_roll_call', 'Post roll call'],
    ['work_report', 'Work report'],
  ] as const)('opens the form of a %s reminder', async (recordType, title) => {
    const { tapNotification } = await renderWithRecords(buildReminderRule({ recordType }));

    await tapNotification();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it.each([
    ['pre_roll_call', /^Mon, 15 March · /],
    ['post_roll_call', /^Sun, 14 March · /],
  ] as const)(
    'during an open night shift, opens a %s reminder on %s',
    async (recordType, subtitle) => {
      const openShift = buildRollCall({
        date: '2027-03-14',
        at: buildInstant('2027-03-14', '22:00'),
      });
      const { tapNotification } = await renderWithRecords(
        buildReminderRule({ recordType }),
        openShift,
      );

      await tapNotification();

      expect(screen.getByText(subtitle)).toBeOnTheScreen();
    },
  );

  it('opens an expiry from a cold start', async () => {
    const { notifications, getTapData, restart } = await renderWithRecords(
      buildExpiryItem({ note: 'Garage' }),
    );
    await notifications.setLaunchTap(getTapData());

    await restart();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Garage');
  });

  it('opens a second form instead of reusing the form of another expiry', async () => {
    const { tapNotification, getTapData } = await renderWithRecords(
      buildExpiryItem({ dueDate: '2027-12-01', note: 'First' }),
      buildExpiryItem({ note: 'Second' }),
    );
    await tapNotification(getTapData(0));

    await tapNotification(getTapData(2));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Second');
  });

  it('keeps the input of the form that is already open', async () => {
    const { tapNotification, user } = await renderWithRecords(buildExpiryItem());
    await tapNotification();
    await user.paste(screen.getByLabelText('Note'), 'Booked');

    await tapNotification();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Booked');
  });

  it('opens the list when the expiry no longer exists', async () => {
    const { tapNotification } = await renderWithRecords();

    await tapNotification({ kind: 'expiry', expiryId: crypto.randomUUID() });

    expect(screen.getByText('No expiries yet')).toBeOnTheScreen();
  });

  it('returns to Home for a driving alert', async () => {
    const { tapNotification, openSettings, user } = await renderWithRecords(RUNNING_DRIVE);
    await openSettings();
    await user.press(screen.getByRole('button', { name: 'Reminders' }));

    await tapNotification();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('stays on sign-in while nobody is signed in', async () => {
    await renderApp({
      isSignedIn: false,
      arrange: ({ services }) => services.notifications.setLaunchTap({ kind: 'driving' }),
    });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
