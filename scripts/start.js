import { pathToFileURL } from 'node:url';
import { ensureRunnable } from './lib/build.js';
import { fromRoot, giveUp } from './lib/shell.js';

await ensureRunnable().catch(giveUp);
// In this very process, so that a signal reaches the server with nothing in between.
process.argv.push('--demo');
await import(pathToFileURL(fromRoot('dist/server.js')).href);
