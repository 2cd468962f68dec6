import type { FaultCounts } from './FaultCounts';
import type { FaultyBackend } from './FaultyBackend';
import { SeedRun } from './SeedRun';

/** Runs seeds side by side, because a restore takes longer than a seed and can serve them all. */
export async function runBatch(
  seeds: number[],
  backend: FaultyBackend,
  counts: FaultCounts,
): Promise<SeedRun[]> {
  const runs = seeds.map((seed) => new SeedRun(seed, backend, counts));

  /** `interrupt` starts when the fastest seed ends its actions, while the others are still busy. */
  async function runPhase<Result>(interrupt: () => Promise<Result>): Promise<Result> {
    const actions = runs.map((run) => run.runActions());
    await Promise.race(actions);
    const result = await interrupt();
    await Promise.all(actions);
    return result;
  }

  async function killServer(backup?: Buffer): Promise<void> {
    await backend.restart(backup);
    counts.add('killed servers');
    if (backup) counts.add('restored databases');
  }

  await backend.deleteUsers();
  await Promise.all(runs.map((run) => run.start()));
  const firstBackup = await runPhase(() => backend.takeBackup());
  await runPhase(() => killServer(firstBackup));
  const secondBackup = await runPhase(() => backend.takeBackup());
  await runPhase(() => killServer());
  await runPhase(() => killServer(secondBackup));
  await Promise.all(runs.map((run) => run.runActions().then(() => run.finish())));
  return runs;
}
