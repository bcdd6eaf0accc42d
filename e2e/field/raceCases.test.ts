import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { raceCaseSchema, simulateRace } from '../../packages/core/src/race/simulate.ts';

const CASES = join(process.env.FIELD_DIR!, 'race-cases');

test.each(readdirSync(CASES))('%s gives its expected result', (name) => {
  const file = JSON.parse(readFileSync(join(CASES, name), 'utf8'));
  expect(simulateRace(raceCaseSchema.parse(file)), file.about).toEqual(file.expect);
});
