import type { BuildOptions } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

export const SERVER_BUNDLE = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The root package depends on the native modules alone: all else is in the bundle.
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  // Bundled CommonJS packages still call require() for Node's own modules.
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
} satisfies BuildOptions;
