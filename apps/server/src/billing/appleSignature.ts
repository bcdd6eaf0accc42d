import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// The extensions, in DER, that set the App Store's certificates apart from others of Apple's.
const RECEIPT_SIGNER = Buffer.from('060a2a864886f76364060b01', 'hex');
const DEVELOPER_AUTHORITY = Buffer.from('060a2a864886f76364060201', 'hex');

const chainSchema = z
  .array(z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64'))))
  .length(3);
const datedSchema = z.looseObject({ signedDate: z.number() });

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

/** The payload of a JWS that the App Store signed, or null for anything else. */
export async function openAppleSigned(jws: string, root: X509Certificate): Promise<unknown> {
  try {
    // The third certificate is the sender's idea of the root, and counts for nothing.
    const [leaf, authority] = chainSchema.parse(decodeProtectedHeader(jws).x5c) as [
      X509Certificate,
      X509Certificate,
    ];
    const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    const content = datedSchema.parse(JSON.parse(Buffer.from(payload).toString()));
    const isTrusted =
      isIssuedBy(authority, root) &&
      isIssuedBy(leaf, authority) &&
      authority.raw.includes(DEVELOPER_AUTHORITY) &&
      leaf.raw.includes(RECEIPT_SIGNER) &&
      [leaf, authority, root].every(
        ({ validFrom, validTo }) =>
          Date.parse(validFrom) <= content.signedDate && content.signedDate <= Date.parse(validTo),
      );
    return isTrusted ? content : null;
  } catch {
    return null;
  }
}
