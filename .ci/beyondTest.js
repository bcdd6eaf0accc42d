// The checks that need more than `npm test` may ask of a machine.
import { existsSync } from 'node:fs';
import { fromRoot } from '../scripts/lib/shell.js';
import { runLanes } from '../scripts/lib/stages.js';

const field = existsSync(fromRoot('../shared/race-cases'))
  ? ['npm run -s test:field -- ../shared']
  : [];

const verdicts = await runLanes(
  ['npm run -s test:postgres', ...field],
  ['npm run -s test:install -- -t tarball'],
  ['npm run -s export:phones'],
);
console.log(verdicts.join('\n'));
