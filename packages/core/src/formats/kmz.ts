import { LIMITS } from '../limits.ts';
import { refuseFile, refuseIfOver } from './refusal.ts';
import { parseXml, type XmlElement } from './xmlReader.ts';
import { listZip, unpackEntry, type ZipEntry } from './zip.ts';

export interface Kmz {
  kml: XmlElement;
  /** The packed file that a link in the KML names. Nothing outside the archive is looked at. */
  entryAt(href: string): ZipEntry | undefined;
}

/** The same for every way in which Windows, macOS and URLs spell one path. */
function pathKey(path: string): string {
  const parts: string[] = [];
  for (const part of path.normalize('NFC').toLowerCase().split(/[\\/]/)) {
    if (part === '..') parts.pop();
    else if (part && part !== '.') parts.push(part);
  }
  return parts.join('/');
}

function unescapeHref(href: string): string {
  try {
    return decodeURIComponent(href);
  } catch {
    return href;
  }
}

export function openKmz(bytes: Uint8Array, mostKmlBytes: number): Kmz {
  const entries = listZip(bytes);
  const unpackedBytes = entries.reduce((sum, { size }) => sum + size, 0);
  refuseIfOver(unpackedBytes, LIMITS.mapUnpackedBytes, 'Unpacked, the KMZ');

  const byPath = new Map(entries.map((entry) => [pathKey(entry.path), entry]));
  // macOS adds a “._” file of its own beside each file that it packs.
  const kmlPaths = [...byPath.keys()].filter(
    (path) => /\.kml$/.test(path) && !/(^|\/)\._/.test(path),
  );
  const mainPath = byPath.has('doc.kml') ? 'doc.kml' : kmlPaths[0];
  if (!mainPath) refuseFile('This archive holds no KML, so it is not a KMZ. Unpack it first.');

  const main = byPath.get(mainPath)!;
  refuseIfOver(main.size, mostKmlBytes, 'The KML inside the KMZ');
  const beside = (href: string) => byPath.get(pathKey(`${mainPath}/../${href}`));
  return {
    kml: parseXml(unpackEntry(main)) ?? refuseFile('The KML inside is not XML. Export it again.'),
    entryAt: (href) => beside(href) ?? beside(unescapeHref(href)),
  };
}
