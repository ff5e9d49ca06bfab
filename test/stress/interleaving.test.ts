import { assert, asyncProperty } from 'fast-check';

import { runScenario, scenarioArbitrary } from './scenario';

/** A failure prints the seed and the shortest scenario found, which runScenario takes as it is. */
const PARAMETERS = {
  seed: Number(process.env.STRESS_SEED ?? 20270108),
  numRuns: Number(process.env.STRESS_RUN_COUNT ?? 300),
  // By default, fast-check favours short arrays, which here are scenarios with no interleaving.
  unbiased: true,
  includeErrorInReport: true,
};

/** Allows for a large STRESS_RUN_COUNT, and for shrinking a failure. */
const TIMEOUT_MS = 900_000;

it(
  'transmits only requested frames and ends idle for any order of operations and disturbances',
  () =>
    assert(
      asyncProperty(scenarioArbitrary, async (scenario) => {
        await runScenario(scenario);
      }),
      PARAMETERS,
    ),
  TIMEOUT_MS,
);
