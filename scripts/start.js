import { pathToFileURL } from 'node:url';
import { ensureRunnable } from './lib/build.js';
import { fromRoot, giveUp } from './lib/shell.js';

// npm passes SIGTERM to a shell, and Debian's dies of it without passing it on.
const shell = process.ppid;
setInterval(() => process.ppid === shell || process.kill(process.pid), 100).unref();

await ensureRunnable().catch(giveUp);
process.argv.push('--demo');
await import(pathToFileURL(fromRoot('dist/server.js')).href);
