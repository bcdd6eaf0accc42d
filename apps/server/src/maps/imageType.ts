const SIGNATURES = [
  ['image/png', /^\x89PNG/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/webp', /^RIFF.{4}WEBP/s],
] as const;

/** By content, since names and headers lie. Undefined for anything but PNG, JPEG and WebP. */
export function imageTypeOf(bytes: Buffer): string | undefined {
  const opening = bytes.toString('latin1', 0, 12);
  return SIGNATURES.find(([, signature]) => signature.test(opening))?.[0];
}
