import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build, type Metafile } from 'esbuild';
import { SERVER_BUNDLE } from './serverBundle.ts';

const SOURCE = 'apps/server/src';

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
  ...SERVER_BUNDLE,
  entryPoints: [{ in: join(SOURCE, 'main.ts'), out: 'server' }, ...children],
  outdir: 'dist',
  metafile: true,
});
writeFileSync('dist/third-party-licences.txt', licencesOf(metafile));
