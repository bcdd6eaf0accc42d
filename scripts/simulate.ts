import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { raceCaseSchema, simulateRace } from '../packages/core/src/race/simulate.ts';
import { asTyped } from './lib/shell.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s simulate -- CASE.json…');
  process.exitCode = 1;
}
for (const file of files) {
  try {
    const bytes = readFileSync(asTyped(file));
    const raceCase = raceCaseSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    console.log(JSON.stringify(simulateRace(raceCase)));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    console.error(`${file}: ${cause}`);
    process.exitCode = 1;
  }
}
