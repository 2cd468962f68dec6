import { act, screen } from '@testing-library/react-native';

import { putConflict } from '../../../dev/sampleData/putConflict';
import {
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  TEST_NOW,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const ALL_OK = buildInspection();
const BRAKE_NG = buildInspection({
  items: buildInspectionItems({ code: 'brake_pedal', result: 'ng' }),
});

function renderConflict(...versions: [SampleRecord, ...(SampleRecord | null)[]]) {
  return renderApp({ arrange: ({ api, driver }) => putConflict(api, driver, versions) });
}

async function pressButtons({ user }: App, ...names: (string | RegExp)[]) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

it('keeps no field of the other version', async () => {
  const app = await renderConflict(buildRollCall(), buildRollCall({ note: 'Wrong phone' }));

  await pressButtons(app, 'Compare versions', 'Keep B', 'Keep this version');

  const [rollCall] = await app.driver.listRecords('roll_call');
  expect(rollCall?.data.note ?? null).toBeNull();
});

it('warns before "All OK" replaces an NG, and stores nothing on cancel', async () => {
  const app = await renderConflict(BRAKE_NG, ALL_OK);

  await pressButtons(app, 'Compare versions', 'Keep A');
  expect(screen.getByText(/Another version says “Not permitted”/)).toBeOnTheScreen();
  await pressButtons(app, 'Cancel');

  expect(await app.driver.listRecords('inspection')).toMatchObject([{ hasConflict: true }]);
});

it('leaves no form open with the old values', async () => {
  const app = await renderConflict(BRAKE_NG, ALL_OK);
  await pressButtons(app, /^Inspection, /, /^Change history/);

  await pressButtons(app, 'Compare versions', 'Keep B', 'Keep this version');

  expect(
    screen.queryByText('Save inspection', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
  expect(getButton(/^Inspection, Not permitted/)).toBeOnTheScreen();
});

it('stays on an edited form when the driver declines to discard it', async () => {
  const app = await renderConflict(ALL_OK, BRAKE_NG);
  await pressButtons(app, /^Inspection, /, 'All OK');

  await pressButtons(app, 'Compare versions', 'Keep editing');

  expect(getButton('Save inspection')).toBeOnTheScreen();
});

it('lets the driver keep the version of a third phone', async () => {
  const app = await renderConflict(
    buildRollCall({ fatigue: 3 }),
    buildRollCall({ fatigue: 2 }),
    buildRollCall(),
  );
  await pressButtons(app, 'Compare versions');

  await app.user.press(await screen.findByRole('radio', { name: 'Version C' }));
  await pressButtons(app, 'Keep C', 'Keep this version');

  expect(await app.driver.listRecords('roll_call')).toMatchObject([{ data: { fatigue: 3 } }]);
});

it('asks for no choice between identical versions', async () => {
  const app = await renderConflict(ALL_OK, ALL_OK);

  await pressButtons(app, 'Compare versions', 'Dismiss the warning');

  expect(await app.driver.listRecords('inspection')).toMatchObject([{ hasConflict: false }]);
});

it('says so when another phone settles the conflict meanwhile', async () => {
  const app = await renderConflict(BRAKE_NG, ALL_OK);
  await pressButtons(app, 'Compare versions');
  const [current] = await app.driver.listRecords('inspection');
  const write = {
    updatedAt: TEST_NOW,
    mutationId: crypto.randomUUID(),
    baseMutationId: current?.mutationId,
  };

  await act(() =>
    app.driver.http.put(`/records/inspection/${BRAKE_NG.id}`, {
      ...write,
      data: BRAKE_NG.data,
    }),
  );

  expect(await screen.findByText('Already settled')).toBeOnTheScreen();
});

describe('a conflict that ended in a deletion', () => {
  it('is listed on the Records tab', async () => {
    const { user } = await renderConflict(buildRollCall(), null);

    await user.press(screen.getByRole('tab', { name: 'Records' }));

    expect(screen.getByText('Deleted on one phone, changed on another')).toBeOnTheScreen();
  });

  it('names the retention duty before the deletion is kept', async () => {
    const app = await renderConflict(buildRollCall(), null);

    await pressButtons(app, 'Compare versions', 'Delete');
    expect(screen.getByText(/kept for 1 year.*15 Mar 2028/)).toBeOnTheScreen();
    await pressButtons(app, 'Delete anyway');

    expect(await app.driver.pullRows()).toContainEqual(
      expect.objectContaining({ type: 'roll_call', data: null, hasConflict: false }),
    );
  });
});
