import { Directory, File, Paths } from 'expo-file-system';
import type { TileShelf } from './tileCache';

/** Android's tile reader crashes on an empty file, so "nothing here" goes under another name. */
const BLANK = '.blank';

// The system may empty the cache folder at any time, such as on the way to a race.
const root = (): Directory => new Directory(Paths.document, 'tiles');
const fileAt = (name: string): File => new File(root(), name);
const filesOf = (key: string): File[] => [fileAt(key), fileAt(key + BLANK)];

function removeFiles(key: string): void {
  for (const file of filesOf(key)) if (file.exists) file.delete();
}

function filesUnder(folder: Directory): File[] {
  return folder.list().flatMap((entry) => (entry instanceof File ? entry : filesUnder(entry)));
}

/** A plain path: Android's map mishandles a `file://` address when the prop changes. */
export function tileFolderPath(sourceId: string): string {
  const { uri } = new Directory(root(), sourceId);
  return decodeURIComponent(uri.replace(/^file:\/\//, '').replace(/\/$/, ''));
}

export const shelf: TileShelf = {
  writtenAt: async (key) => filesOf(key).find((file) => file.exists)?.lastModified ?? undefined,
  async write(key, bytes) {
    // The map reads on its own thread, and must never find half a picture.
    const draft = fileAt(`${key}.part`);
    draft.create({ intermediates: true, overwrite: true });
    draft.write(bytes);
    removeFiles(key);
    draft.moveSync(fileAt(bytes.length > 0 ? key : key + BLANK));
  },
  remove: async (key) => removeFiles(key),
  async keys() {
    const folder = root();
    if (!folder.exists) return [];
    return filesUnder(folder)
      .map(({ uri, lastModified }) => ({ uri, writtenAt: lastModified ?? 0 }))
      .sort((a, b) => a.writtenAt - b.writtenAt)
      .map(({ uri }) => uri.split('/').slice(-4).join('/').replace(BLANK, ''));
  },
  async clear() {
    if (root().exists) root().delete();
  },
};
