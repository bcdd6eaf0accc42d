import { fileURLToPath } from 'node:url';

const IS_BUNDLE = import.meta.url.endsWith('.js');

/** A path in dist/: beside the server's bundle, or in the checkout when it runs from source. */
export function builtFile(name: string): string {
  return fileURLToPath(new URL(IS_BUNDLE ? name : `../../../dist/${name}`, import.meta.url));
}
