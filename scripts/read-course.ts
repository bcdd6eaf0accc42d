import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { readCourseFile } from '../packages/core/src/formats/index.ts';

const [file, ...extra] = process.argv.slice(2);
if (!file || extra.length > 0) {
  console.error('Usage: npm run -s read-course -- FILE');
  process.exit(1);
}
try {
  // npm runs scripts from the project's root, wherever the user typed the command.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  console.log(JSON.stringify(readCourseFile(bytes, basename(file))));
} catch (error) {
  console.error(`${file}: ${(error as Error).message}`);
  process.exitCode = 1;
}
