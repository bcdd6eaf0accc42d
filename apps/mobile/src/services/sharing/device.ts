import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { safeFileName, type OutgoingFile } from './file';

export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}

export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(outgoing));
  file.create({ overwrite: true });
  file.write(outgoing.content, { encoding: outgoing.encoding ?? 'utf8' });
  await shareAsync(file.uri, { mimeType: outgoing.mimeType, dialogTitle: outgoing.name });
}

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a dismissed print dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
