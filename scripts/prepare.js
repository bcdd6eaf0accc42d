// npm runs this when it packs the project or installs it from git, and both need dist/. It also
// runs it after a plain install in a checkout, which must stay quick.
import { realpathSync } from 'node:fs';
import { ensureDist } from './lib/build.js';
import { giveUp, ROOT } from './lib/shell.js';

const { npm_command, npm_config_global, npm_config_local_prefix = ROOT } = process.env;
const isPacking = npm_command === 'pack' || npm_command === 'publish';
const isInstalledElsewhere =
  npm_config_global === 'true' || realpathSync(npm_config_local_prefix) !== ROOT;

if (isPacking || isInstalledElsewhere) await ensureDist().catch(giveUp);
