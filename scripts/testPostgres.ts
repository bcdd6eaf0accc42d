import { createCluster } from '../e2e/support/postgres.ts';
import { ensureRunnable } from './lib/build.js';
import { run } from './lib/shell.js';

await ensureRunnable();
const cluster = await createCluster();
// Ctrl-C reaches vitest as well. This process stays to stop the cluster.
process.on('SIGINT', () => {});
await run('vitest', ['run', '--project=server', '--project=system', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
}).catch(() => (process.exitCode = 1));
await cluster.remove();
