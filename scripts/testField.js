import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { ensureRunnable } from './lib/build.js';
import { ensureChromium } from './lib/chromium.js';
import { giveUp, run } from './lib/shell.js';

const [folder, ...filters] = process.argv.slice(2);
// npm runs scripts from the project's root, wherever the user typed the command.
const FIELD_DIR = resolve(process.env.INIT_CWD ?? '.', folder ?? '');
if (!folder || !existsSync(resolve(FIELD_DIR, 'race-cases'))) {
  giveUp(new Error('Usage: npm run test:field -- DIR, where DIR holds race-cases/ and data/'));
}

await ensureRunnable().then(ensureChromium).catch(giveUp);
await run('vitest', ['run', '--project', 'field', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, FIELD_DIR },
}).catch(giveUp);
