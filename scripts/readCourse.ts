import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { readCourseFile } from '../packages/core/src/formats/index.ts';
import { asTyped } from './lib/shell.js';

const [file, ...extra] = process.argv.slice(2);
if (!file || extra.length > 0) {
  console.error('Usage: npm run -s read-course -- FILE');
  process.exit(1);
}
try {
  const bytes = readFileSync(asTyped(file));
  console.log(JSON.stringify(readCourseFile(bytes, basename(file))));
} catch (error) {
  console.error(`${file}: ${(error as Error).message}`);
  process.exitCode = 1;
}
