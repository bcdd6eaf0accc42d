import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';

export interface Authority {
  name: string;
  der: Buffer;
  privateKey: KeyObject;
}

interface CertificateOptions {
  /** Self-signed without one. */
  issuer?: Authority;
  isCa?: boolean;
  /** The object identifier of an empty extension, in hexadecimal. */
  marker?: string;
  lastYear?: number;
}

const hex = (text: string): Buffer => Buffer.from(text, 'hex');

function tagged(tag: number, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  const size = body.length;
  const length = size < 128 ? [size] : size < 256 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
  return Buffer.concat([Buffer.from([tag, ...length]), body]);
}

const sequence = (...parts: Buffer[]) => tagged(0x30, ...parts);
const oid = (id: string) => tagged(0x06, hex(id));
const extension = (id: string, value: Buffer) => sequence(oid(id), tagged(0x04, value));
const commonName = (name: string) =>
  sequence(tagged(0x31, sequence(oid('550403'), tagged(0x0c, Buffer.from(name)))));
const lastDayOf = (year: number) => tagged(0x17, Buffer.from(`${year % 100}1231000000Z`));

const ECDSA_WITH_SHA256 = sequence(oid('2a8648ce3d040302'));

/** Node reads X.509 but cannot write it, so this does, in DER. */
export function issueCertificate(name: string, options: CertificateOptions): Authority {
  const { issuer, isCa, marker, lastYear = 2040 } = options;
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const extensions = sequence(
    extension('551d13', sequence(hex(isCa ? '0101ff' : ''))),
    marker ? extension(marker, hex('0500')) : hex(''),
  );
  const body = sequence(
    hex('a003020102020101'), // Version 3, serial number 1
    ECDSA_WITH_SHA256,
    commonName(issuer?.name ?? name),
    sequence(lastDayOf(2020), lastDayOf(lastYear)),
    commonName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    tagged(0xa3, extensions),
  );
  const signature = sign('sha256', body, issuer?.privateKey ?? privateKey);
  const der = sequence(body, ECDSA_WITH_SHA256, tagged(0x03, hex('00'), signature));
  return { name, der, privateKey };
}
