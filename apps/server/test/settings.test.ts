import { expect, test } from 'vitest';
import { readSettings } from '../src/settings.ts';

const read = (env: Record<string, string>, demo = false) => readSettings(env, { demo });

test('with nothing set it listens on loopback, and keeps demo data apart', () => {
  const defaults = { host: '127.0.0.1', port: 3000, publicUrl: 'http://127.0.0.1:3000' };
  expect(read({ PORT: '', DATABASE_URL: '' })).toMatchObject({ ...defaults, dataDir: 'data' });
  expect(read({}, true)).toMatchObject({ ...defaults, dataDir: 'data/demo' });
});

test('links use an address that a browser can open', () => {
  expect(read({ PUBLIC_URL: 'https://race.example.org/' }).publicUrl).toBe(
    'https://race.example.org',
  );
  expect(read({ HOST: '::1', PORT: '8080' }).publicUrl).toBe('http://[::1]:8080');
  expect(read({ HOST: '0.0.0.0' }).publicUrl).toMatch(/^http:\/\/(?!0\.)[\d.]+:3000$/);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://localhost'],
  ['PUBLIC_URL', 'race.example.org'],
  ['PUBLIC_URL', 'https://example.org/race'],
  ['DATABASE_URL', 'mysql://localhost/race'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name}: [^\n]+$`));
});

test('all faults are named at once, a half-set service among them', () => {
  expect(() => read({ PORT: '-1', APPLE_BUNDLE_ID: 'org.example.race' })).toThrow(
    /^PORT: .+\nAPPLE_ROOT_CERT_FILE: This must be set too\.$/,
  );
});
