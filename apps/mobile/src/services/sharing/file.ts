export interface OutgoingFile {
  /** Any text, such as a course's name. It is made safe for a file system. */
  name: string;
  extension: string;
  mimeType: string;
  content: string;
  /** For pictures. Text is written as UTF-8. */
  encoding?: 'base64';
}

// At four bytes a character, this stays under the 255 bytes that file systems allow.
const LONGEST_NAME = 60;

export function safeFileName({
  name,
  extension,
}: Pick<OutgoingFile, 'name' | 'extension'>): string {
  // `%` and `#` are legal in a name, but not in the URI that carries it to the share sheet.
  const plain = name.replace(/[\p{Cc}\p{Cf}\s\\/:*?"<>|%#]+/gu, ' ');
  const stem = [...plain]
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${stem || 'file'}.${extension}`;
}
