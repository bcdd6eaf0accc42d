import { ensureRunnable } from './lib/build.js';
import { ensureChromium } from './lib/chromium.js';
import { ensureInstalled } from './lib/install.js';
import { giveUp, together } from './lib/shell.js';
import { runLanes } from './lib/stages.js';

await ensureInstalled().catch(giveUp);
const [checks] = await together([
  runLanes(['npm run -s typecheck'], ['npm run -s lint']),
  ensureRunnable(),
  ensureChromium(),
]).catch(giveUp);

const suites = await runLanes(
  ['vitest run --project core --project server --project phone --project system'],
  ['npm test -s -w apps/mobile'],
);
// Browsers get the machine to themselves: a starved one misses its waits.
const browser = await runLanes(['playwright test']);

console.log([...checks, ...suites, ...browser].join('\n'));
