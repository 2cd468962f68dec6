import assert from 'node:assert/strict';

import {
  buildAccident,
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  buildWorkReport,
  type SampleRecord,
} from '../dev/sampleData/recordBuilders';
import { SAMPLE_PHOTO_URI } from '../dev/standIns/createMemoryImagePicker';
import { DAY_MS } from '../src/domain/dates';
import { addPhoto } from '../src/redux/thunks/photos';
import { deleteRecord, saveRecord } from '../src/redux/thunks/records';
import { syncNow } from '../src/redux/thunks/sync';
import type { FaultyPhone } from './FaultyPhone';
import type { Scenario } from './Scenario';

type PhoneAction = (phone: FaultyPhone, scenario: Scenario) => Promise<void> | void;

const SHARED_REPORT_ID = '00000000-0000-4000-8000-0000000000aa';

/** The first four are few enough that the phones often edit the same one. The last is new. */
const RECORD_BUILDERS: ((note: string) => SampleRecord)[] = [
  (note) => buildRollCall({ note }),
  (note) => buildRollCall({ note, phase: 'post' }),
  (note) =>
    buildInspection({ items: buildInspectionItems({ code: 'fan_belt', result: 'ng', note }) }),
  (note) => buildWorkReport({ id: SHARED_REPORT_ID, note }),
  (note) => buildWorkReport({ note }),
];

const saveAnyRecord: PhoneAction = async (phone, { random, counts }) => {
  const note = crypto.randomUUID();
  await phone.store.dispatch(saveRecord(random.pickItem(RECORD_BUILDERS)(note)));
  const isStored = [...phone.services.storage.rows.values()].some((text) => text.includes(note));
  assert(isStored, 'A save reported success before its entry was in storage');
  counts.add('saves');
};

const saveAccidentWithPhoto: PhoneAction = async ({ store }, { counts }) => {
  const photoUrls = [await store.dispatch(addPhoto(SAMPLE_PHOTO_URI))];
  await store.dispatch(saveRecord(buildAccident({ photoUrls })));
  counts.add('saves with a photo');
};

const deleteAnyRecord: PhoneAction = async ({ store }, { random, counts }) => {
  const { type, id } = random.pickItem(RECORD_BUILDERS)('');
  await store.dispatch(deleteRecord({ type, id }));
  counts.add('deletions');
};

// A fault may end the cycle, which is no failure of the seed.
const completeSync: PhoneAction = ({ store }) => store.dispatch(syncNow()).catch(() => undefined);

/** The next actions run during this cycle. */
const startSync: PhoneAction = (phone, scenario) => void completeSync(phone, scenario);

const changeSignal: PhoneAction = ({ services }, { random }) =>
  services.network.setOnline(random.nextBoolean(65));

const jumpClock: PhoneAction = (phone, { random, counts }) => {
  phone.clockOffsetMs = random.nextInteger(4 * DAY_MS) - 2 * DAY_MS;
  counts.add('clock jumps');
};

const scheduleCrash: PhoneAction = (phone) => phone.scheduleCrash();

const ACTION_WEIGHTS: [PhoneAction, number][] = [
  [saveAnyRecord, 8],
  [saveAccidentWithPhoto, 1],
  [deleteAnyRecord, 1],
  [startSync, 3],
  [completeSync, 3],
  [changeSignal, 2],
  [jumpClock, 1],
  [scheduleCrash, 2],
];
const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<PhoneAction>(weight).fill(action),
);

export async function runRandomAction(phone: FaultyPhone, scenario: Scenario): Promise<void> {
  if (phone.hasCrashed) await phone.relaunch();
  try {
    await scenario.random.pickItem(WEIGHTED_ACTIONS)(phone, scenario);
  } catch (error) {
    if (!phone.hasCrashed || error instanceof assert.AssertionError) throw error;
  }
}
