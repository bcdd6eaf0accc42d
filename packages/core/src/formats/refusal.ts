import { ApiError } from '../api/errors.ts';

export const EXPORT_ADVICE = 'Export the courses as IOF XML 3.0, KML or GPX.';

export function refuseFile(cause: string): never {
  throw new ApiError('bad_file', cause);
}

export function refuseIfOver(bytes: number, limitBytes: number, subject: string): void {
  if (bytes > limitBytes) {
    throw new ApiError('too_large', `${subject} is over the limit of ${limitBytes / 2 ** 20} MB.`);
  }
}

/** Text from a file, cut to a length that fits in a message. */
export function quote(text: string): string {
  return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
}
