export { setStringAsync as copyText } from 'expo-clipboard';
export { printHtml, shareFile, shareText } from './device';
export type { OutgoingFile } from './file';
