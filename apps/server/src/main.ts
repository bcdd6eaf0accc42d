import { buildApp } from './app.ts';
import { openDatabase } from './db/open.ts';
import { readSettings } from './settings.ts';

const settings = readSettings(process.env, { demo: process.argv.includes('--demo') });
const db = await openDatabase(settings);
const app = await buildApp({ db, settings, now: Date.now });
const address = await app.listen({ port: settings.port, host: settings.host });
console.log(`GPS Orienteering is at ${address}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await app.close();
    await db.destroy();
  });
}
