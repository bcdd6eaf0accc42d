import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { ensureRunnable } from './lib/build.js';
import { ensureChromium } from './lib/chromium.js';
import { asTyped, giveUp, run } from './lib/shell.js';

const [folder, ...filters] = process.argv.slice(2);
const FIELD_DIR = asTyped(folder ?? '');
if (!folder || !existsSync(resolve(FIELD_DIR, 'race-cases'))) {
  giveUp(new Error('Usage: npm run test:field -- DIR, where DIR holds race-cases/ and data/'));
}

await ensureRunnable().then(ensureChromium).catch(giveUp);
await run('vitest', ['run', '--project', 'field', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, FIELD_DIR },
}).catch(giveUp);
