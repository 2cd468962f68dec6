import type { FaultCounts } from './FaultCounts';
import type { FaultyBackend } from './FaultyBackend';
import type { Oracle } from './Oracle';
import type { Random } from './Random';

/** What the parts of one seed's run share. */
export interface Scenario {
  backend: FaultyBackend;
  random: Random;
  oracle: Oracle;
  counts: FaultCounts;
}
