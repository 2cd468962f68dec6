import { parseArgs } from 'node:util';

import { buildServer } from '../dev/backend/buildServer';
import { getFirstTestPort } from '../dev/backend/startTestBackend';
import { FaultCounts } from './FaultCounts';
import { FaultyBackend } from './FaultyBackend';
import { runBatch } from './runBatch';

const BATCH_SIZE = 10;
/** Above the ports of the end-to-end and contract tests. */
const PORT_OFFSET = 50;

function parsePositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`--${name} must be a positive integer, not "${text}"`);
  return Number(text);
}

function parseSeeds(): number[] {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '10' },
      'first-seed': { type: 'string', default: '1' },
    },
  });
  const firstSeed = parsePositiveInteger('first-seed', values['first-seed']);
  const length = parsePositiveInteger('seeds', values.seeds);
  return Array.from({ length }, (_, index) => firstSeed + index);
}

async function main(): Promise<void> {
  const seeds = parseSeeds();
  const backend = await FaultyBackend.start(buildServer(), getFirstTestPort() + PORT_OFFSET);
  const counts = new FaultCounts();
  const startedAt = Date.now();
  let failureCount = 0;

  try {
    for (let index = 0; index < seeds.length; index += BATCH_SIZE) {
      const batch = seeds.slice(index, index + BATCH_SIZE);
      const failedRuns = (await runBatch(batch, backend, counts)).filter(({ failure }) => failure);
      for (const { seed, failure } of failedRuns) console.error(`Seed ${seed}: ${String(failure)}`);
      failureCount += failedRuns.length;
      console.log(`Seeds ${batch[0]} to ${batch.at(-1)}: ${failedRuns.length} failed`);
    }
  } finally {
    await backend.stop();
  }

  console.table(Object.fromEntries([...counts.countsByName].sort()));
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`${seeds.length - failureCount} of ${seeds.length} seeds passed in ${seconds} s`);
  if (failureCount > 0) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
