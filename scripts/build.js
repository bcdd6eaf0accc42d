import { ensureRunnable } from './lib/build.js';
import { giveUp } from './lib/shell.js';

await ensureRunnable().catch(giveUp);
