import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build, type Metafile } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const SOURCE = 'apps/server/src';

// Bundled CommonJS packages still call require() for Node's own modules.
const BANNER = `import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url);`;

/** Bundled packages travel without their folders, so their licences are gathered in one file. */
function licencesOf({ inputs }: Metafile): string {
  const folders = Object.keys(inputs).flatMap(
    (path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
  const notices = [...new Set(folders)].sort().map((folder) => {
    const read = (file: string) => readFileSync(join(folder, file), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const texts = readdirSync(folder).filter((file) => /^(licen[cs]e|notice)/i.test(file));
    return [`${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
  });
  return notices.join(`\n\n${'-'.repeat(80)}\n\n`);
}

const children = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.child.ts'))
  .map((path) => ({ in: join(SOURCE, path), out: basename(path, '.ts') }));

const { metafile } = await build({
  entryPoints: [{ in: join(SOURCE, 'main.ts'), out: 'server' }, ...children],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The root package depends on the native modules alone: all else is in the bundle.
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  banner: { js: BANNER },
  metafile: true,
});
writeFileSync('dist/third-party-licences.txt', licencesOf(metafile));
