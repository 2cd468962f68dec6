import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { DriverClient } from '../dev/sampleData/DriverClient';
import { selectPendingCount } from '../src/redux/selectors/sync';
import { signIn, stopApp } from '../src/redux/thunks/session';
import { syncNow } from '../src/redux/thunks/sync';
import type { FaultCounts } from './FaultCounts';
import type { FaultyBackend } from './FaultyBackend';
import { FaultyNetwork } from './FaultyNetwork';
import { FaultyPhone } from './FaultyPhone';
import { Oracle } from './Oracle';
import { runRandomAction } from './phoneActions';
import { Random } from './Random';
import type { Scenario } from './Scenario';

const PHONE_COUNT = 3;
const MIN_ACTIONS_PER_PHASE = 8;
const MAX_PAUSE_MS = 20;

/** One account with three phones. The seed fixes the random draws, but not the timing. */
export class SeedRun {
  /** The first error, if the seed has failed. */
  failure: unknown;
  private readonly scenario: Scenario;
  private readonly network: FaultyNetwork;
  private readonly phones: FaultyPhone[];
  private driver?: DriverClient;

  constructor(
    readonly seed: number,
    backend: FaultyBackend,
    counts: FaultCounts,
  ) {
    this.scenario = {
      backend,
      counts,
      oracle: new Oracle(),
      random: new Random(`actions/${seed}`),
    };
    // With a sequence of its own, the number of requests does not change the phones' actions.
    this.network = new FaultyNetwork({ ...this.scenario, random: new Random(`network/${seed}`) });
    this.phones = Array.from(
      { length: PHONE_COUNT },
      () => new FaultyPhone(this.scenario, this.network),
    );
  }

  start(): Promise<void> {
    return this.runStep(async () => {
      const driver = await DriverClient.signUp({ apiUrl: this.scenario.backend.apiUrl });
      this.driver = driver;
      for (const { store } of this.phones) await store.dispatch(signIn(driver));
      this.network.hasFaults = true;
    });
  }

  runActions(): Promise<void> {
    const { random, backend } = this.scenario;
    return this.runStep(async () => {
      const actionCount = MIN_ACTIONS_PER_PHASE + random.nextInteger(MIN_ACTIONS_PER_PHASE);
      for (let index = 0; index < actionCount; index += 1) {
        await runRandomAction(random.pickItem(this.phones), this.scenario);
        await sleep(random.nextInteger(MAX_PAUSE_MS));
        await backend.outage;
      }
    });
  }

  async finish(): Promise<void> {
    await this.runStep(async () => {
      await this.recover();
      await this.assertNothingIsLost();
    });
    await Promise.all(this.phones.map(({ store }) => store.dispatch(stopApp())));
    await this.network.waitForLateRequests();
  }

  private async runStep(step: () => Promise<void>): Promise<void> {
    if (this.failure) return;
    await step().catch((error: unknown) => {
      this.failure = error;
    });
  }

  private async recover(): Promise<void> {
    this.network.hasFaults = false;
    for (const phone of this.phones) {
      phone.cancelCrash();
      if (phone.hasCrashed) await phone.relaunch();
      phone.services.network.setOnline(true);
    }
    // The first round pushes what is left, and the second spreads it to the other phones.
    for (let round = 0; round < 2; round += 1) {
      await Promise.all(this.phones.map(({ store }) => store.dispatch(syncNow())));
      await this.network.waitForLateRequests();
    }
  }

  private async assertNothingIsLost(): Promise<void> {
    const {
      driver,
      scenario: { oracle },
    } = this;
    assert(driver);
    oracle.assertNoViolation();
    oracle.assertHoldsLatestSaves('The server', await driver.pullRows());
    for (const [index, phone] of this.phones.entries()) {
      oracle.assertHoldsLatestSaves(`Phone ${index}`, phone.listStoredEntries());
      assert.equal(
        selectPendingCount(phone.store.getState()),
        0,
        `Phone ${index} has pending records`,
      );
    }
    for (const { data } of await driver.listRecords('accident')) {
      for (const url of data.photoUrls) {
        await assert.doesNotReject(driver.http.get(url), `The server lacks the photo ${url}`);
      }
    }
  }
}
