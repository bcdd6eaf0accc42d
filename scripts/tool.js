// node scripts/tool.js FILE.ts ARGUMENT… runs a TypeScript tool, installing first if it must.
import { spawnSync } from 'node:child_process';
import { ensureInstalled } from './lib/install.js';
import { giveUp } from './lib/shell.js';

await ensureInstalled().catch(giveUp);
const { status } = spawnSync(process.execPath, ['--import', 'tsx', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
