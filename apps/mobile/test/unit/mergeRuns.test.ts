import type { RunSummary } from '@orienteering/core';
import { expect, test } from 'vitest';
import { mergeRuns } from '../../src/screens/history/mergeRuns';
import type { LocalRun } from '../../src/services/race/types';

const onServer = (run: Partial<RunSummary>) => ({ id: 'a', startedAt: 1, ...run }) as RunSummary;
const onPhone = (run: Partial<LocalRun>) => ({ id: 'a', startedAt: 1, ...run }) as LocalRun;

test.each([
  ['synced', 'finished', 'finished'],
  ['partial', 'finished', 'finished'],
  ['synced', 'running', 'mispunch'],
  ['pending', 'dnf', 'mispunch'],
  ['refused', 'finished', 'mispunch'],
] as const)('a %s mispunch that the server has as %s shows as %s', (sync, status, shown) => {
  const runs = mergeRuns([onServer({ status })], [onPhone({ sync, status: 'mispunch' })]);
  expect(runs).toMatchObject([{ status: shown, sync }]);
});

test('runs from other phones and test runs are listed together, latest first', () => {
  const runs = mergeRuns(
    [onServer({ id: 'new', startedAt: 3 }), onServer({ id: 'old', startedAt: 1 })],
    [onPhone({ id: 'test', startedAt: 2, sync: 'phoneOnly' })],
  );
  expect(runs.map(({ id }) => id)).toEqual(['new', 'test', 'old']);
});
