#!/usr/bin/env node
import { parseArgs } from 'node:util';
import manifest from '../../../package.json' with { type: 'json' };
import { backUp } from './cli/backup.ts';
import { grantPremiumTo } from './cli/grantPremium.ts';
import { serve } from './cli/serve.ts';
import { freePort } from './freePort.ts';
import { readSettings } from './settings.ts';

const USAGE = `Usage:
  gps-orienteering                           Run the server
  gps-orienteering --demo                    Run it with a practice park and local billing
  gps-orienteering backup FILE               Copy the database, even while the server runs
  gps-orienteering grant-premium EMAIL DAYS  Give a member Premium; 0 days takes it back
  gps-orienteering --help | --version

Settings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL and others.
The package's docs/operators.md lists them all.`;

const OPTIONS = {
  demo: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean' },
} as const;

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch {
    throw new Error(USAGE);
  }
}

async function main(): Promise<void> {
  // The database and its backups hold password hashes and tracks.
  process.umask(0o077);
  const { values, positionals } = readArguments();
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(manifest.version);

  // Links are built from the port, so it must be known before the server listens.
  const PORT = process.env.PORT === '0' ? String(await freePort()) : process.env.PORT;
  const settings = readSettings({ ...process.env, PORT }, values);
  const [command, ...operands] = positionals;
  if (command === undefined) return serve(settings);
  if (command === 'backup' && operands.length === 1) return backUp(settings, operands[0]!);
  if (command === 'grant-premium' && operands.length === 2) {
    return grantPremiumTo(settings, operands[0]!, operands[1]!);
  }
  throw new Error(USAGE);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
