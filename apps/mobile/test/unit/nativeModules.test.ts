import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, expect, test, vi } from 'vitest';

const APP = resolve(import.meta.dirname, '../..');
const load = createRequire(`${APP}/`);

const PROJECTS = [
  { platform: 'apple', folder: 'ios', file: 'podfile', template: 'use_expo_modules!\n' },
  {
    platform: 'android',
    folder: 'android',
    file: 'settingsGradle',
    template: 'expoAutolinking.useExpoModules()\n',
  },
];

afterEach(() => void vi.unstubAllEnvs());

test.each(PROJECTS)(
  '$platform links the clock, and billing only with its flag',
  async (project) => {
    const { platform, folder, file, template } = project;

    async function prebuild(contents: string, flag: string): Promise<string> {
      vi.stubEnv('STORE_BILLING', flag);
      const { mods } = load('./plugins/withStoreBilling.js')({});
      return (await mods[folder][file]({ modRequest: {}, modResults: { contents } })).modResults
        .contents;
    }

    /** As CocoaPods or Gradle would call autolinking for a project file with these contents. */
    async function linkedBy(contents: string): Promise<string> {
      const paths = [...contents.matchAll(/searchPaths.*'(.+)'/g)].map(([, path]) =>
        resolve(APP, folder, path!),
      );
      const command = [load.resolve('expo/bin/autolinking'), 'resolve', '-p', platform, '--json'];
      const options = { cwd: APP, maxBuffer: 2 ** 24 };
      return (await promisify(execFile)(process.execPath, [...command, ...paths], options)).stdout;
    }

    const flagged = await prebuild(template, '1');
    const withBilling = await linkedBy(flagged);
    expect(withBilling).toContain('StoreBillingModule');
    expect(withBilling).toContain('BootClockModule');
    expect(await prebuild(flagged, '1')).toBe(flagged);
    expect(await prebuild(flagged, '')).toBe(template);

    const plain = await linkedBy(await prebuild(template, ''));
    expect(plain).toContain('BootClockModule');
    expect(plain).not.toMatch(/store-?billing/i);
  },
);
