import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { TEST_SEED } from '../support/random.js';

const DRILL_PATH = fileURLToPath(new URL('../../bench/drill/main.js', import.meta.url));

test('a short drill ends with every invariant intact', () => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [DRILL_PATH, `--seed=${TEST_SEED}`, '--size=240'],
    { encoding: 'utf8' },
  );
  assert.equal(status, 0, stdout + stderr);
  assert.match(stdout, /PASS {2}Every charge has its goods or exactly one refund/);
});
