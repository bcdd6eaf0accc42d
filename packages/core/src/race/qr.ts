import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

export interface ControlQr {
  courseId: string;
  controlId: string;
  secret: string;
}

// Printed codes outlive releases: a new layout takes a new prefix, and this one stays readable.
const VERSION_1 = /^GPSO1:([\w-]{1,36}):([\w-]{1,36}):([\w-]{1,64})$/;

export function encodeControlQr({ courseId, controlId, secret }: ControlQr): string {
  return `GPSO1:${courseId}:${controlId}:${secret}`;
}

export function parseControlQr(text: string): ControlQr | null {
  const match = VERSION_1.exec(text.trim());
  return match && { courseId: match[1]!, controlId: match[2]!, secret: match[3]! };
}

export function hashQrSecret(secret: string): string {
  return bytesToHex(sha256(secret)).slice(0, 32);
}
