import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { setUpServer } from '../support/index.js';
import { createRandom, TEST_SEED } from '../support/random.js';
import {
  actionArbitrary,
  CLOSING_ACTION_NAMES,
  RANDOM_ACTION_NAMES,
  runAction,
  seedArbitrary,
} from './actions.js';
import { finishNight } from './finishNight.js';
import { checkInvariants } from './invariants.js';
import { createNight } from './night.js';

const NIGHT_COUNT = Number(process.env.TEST_NIGHT_COUNT ?? 2);
const ACTION_COUNT = 200;
const GUEST_COUNT = 6;
const MAX_ROUND_COUNT = 8;

const server = await setUpServer();

/** Checks the invariants after each random night. Returns the names of the actions that completed. */
async function checkRandomNights({ seedLabel, transformActions = (actions) => actions }) {
  const completedNames = new Set();
  const actionsArbitrary = fc.noBias(
    fc.array(actionArbitrary, { minLength: ACTION_COUNT, maxLength: ACTION_COUNT }),
  );
  const property = fc.asyncProperty(seedArbitrary, actionsArbitrary, async (venueSeed, actions) => {
    const night = await createNight(server, {
      random: createRandom(venueSeed),
      guestCount: GUEST_COUNT,
    });
    for (const action of transformActions(actions)) {
      if ((await runAction(night, action)) === 'completed') completedNames.add(action.name);
    }
    await finishNight(server.db, night);
    const results = await checkInvariants(server.db, [night]);
    assert.deepEqual(
      results.filter(({ violations }) => violations.length > 0),
      [],
    );
  });
  const seed = createRandom(`${TEST_SEED} ${seedLabel}`).drawSeed();
  // Shrinking would replay hundreds of nights; the same TEST_SEED reproduces a failure.
  await fc.assert(property, { seed, numRuns: NIGHT_COUNT, endOnFailure: true });
  return completedNames;
}

test('the books balance after random nights that use every action', async () => {
  let unusedNames = RANDOM_ACTION_NAMES;
  // Whether a rare action finds a target also depends on when the sweeps run.
  for (let round = 0; round < MAX_ROUND_COUNT && unusedNames.length > 0; round += 1) {
    const completedNames = await checkRandomNights({ seedLabel: round });
    unusedNames = unusedNames.filter((name) => !completedNames.has(name));
  }
  assert.deepEqual(unusedNames, []);
});

for (const name of CLOSING_ACTION_NAMES) {
  test(`the books balance after random nights with ${name} partway`, async () => {
    const completedNames = await checkRandomNights({
      seedLabel: name,
      transformActions: (actions) => actions.with(0.75 * ACTION_COUNT, { name }),
    });
    assert.ok(completedNames.has(name));
  });
}
