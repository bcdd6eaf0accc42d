import { setStringAsync } from 'expo-clipboard';
import { safeFileName, type OutgoingFile } from './file';

const DOWNLOAD_GRACE_MS = 60_000;

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  // Most desktop browsers have no share sheet.
  if (!navigator.share) {
    await setStringAsync(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}

export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const { content, encoding, mimeType } = outgoing;
  const bytes = encoding ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = safeFileName(outgoing);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

const PRINT_FRAME_ID = 'print-frame';

/** expo-print would print the app's own page. The frame stays, since printing may outlast the call. */
export async function printHtml(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
