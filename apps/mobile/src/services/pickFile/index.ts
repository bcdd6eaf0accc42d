import { ApiError } from '@orienteering/core';
import { getDocumentAsync } from 'expo-document-picker';
import { i18n } from '../../i18n';
import { readBytes } from './readBytes';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Null when the user backs out. A file over the limit is refused before it is read into memory. */
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  // No filter by type: phones do not know GPX or KMZ, and would grey those files out.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > maxBytes) {
    const megabytes = maxBytes / 2 ** 20;
    throw new ApiError('too_large', i18n.t('importing.tooLarge', { name: asset.name, megabytes }));
  }
  return { name: asset.name, bytes: await readBytes(asset) };
}
