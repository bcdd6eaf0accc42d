import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SaxesParser } from 'saxes';
import { quote, refuseFile } from './refusal.ts';

/** Element and attribute names are in lower case, without their namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

const DEEPEST_NESTING = 64;
/** More than a real file of the largest size has. It caps the memory that the tree takes. */
const MOST_ELEMENTS = 400_000;

// A declaration that can be read as ASCII is not in UTF-16, whatever it says.
const DECLARED_ENCODING = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;

function decode(bytes: Uint8Array): string {
  const encoding = DECLARED_ENCODING.exec(isomorphicDecode(bytes.subarray(0, 200)))?.[1] ?? 'utf-8';
  try {
    return legacyHookDecode(bytes, encoding);
  } catch {
    return refuseFile(`The encoding ${quote(encoding)} cannot be read. Save the file as UTF-8.`);
  }
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1).toLowerCase();
}

function emptyElement(name: string): XmlElement {
  return { name, attributes: {}, children: [], text: '' };
}

/** Null when the bytes are not XML at all. The parser neither expands entities nor fetches. */
export function parseXml(bytes: Uint8Array): XmlElement | null {
  const source = decode(bytes);
  if (!/^\s*</.test(source)) return null;

  const top = emptyElement('');
  const open = [top];
  const parser = new SaxesParser();
  const addText = (text: string): void => void (open[open.length - 1]!.text += text);
  parser.on('text', addText);
  parser.on('cdata', addText);
  let elementCount = 0;
  parser.on('opentag', (tag) => {
    if (++elementCount > MOST_ELEMENTS) refuseFile('The XML has too many elements. Export less.');
    if (open.length > DEEPEST_NESTING) parser.fail('elements are nested too deeply.');
    const element = emptyElement(localName(tag.name));
    for (const [name, value] of Object.entries(tag.attributes)) {
      element.attributes[localName(name)] = value.trim();
    }
    open[open.length - 1]!.children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => {
    const element = open.pop()!;
    element.text = element.text.trim();
  });
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) {
      refuseFile('The file declares XML entities, which are never expanded. Export it again.');
    }
  });
  parser.on('error', ({ message }) => {
    const fault = message
      .replace(/^\d+:\d+: /, '')
      .replace(/\.$/, '')
      .slice(0, 80);
    refuseFile(
      `The XML is damaged or cut short at line ${parser.line} (${fault}). Export it again.`,
    );
  });
  parser.write(source.trimStart()).close();
  return top.children[0]!;
}

export function childrenOf(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? [];
}

/** The first element down a path of names. */
export function childOf(parent: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  return path.reduce((found, name) => found?.children.find((child) => child.name === name), parent);
}

export function textOf(parent: XmlElement | undefined, ...path: string[]): string {
  return childOf(parent, ...path)?.text ?? '';
}

/** The elements of that name at any depth, in file order. */
export function descendantsOf(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap((child) =>
    child.name === name ? [child] : descendantsOf(child, name),
  );
}

/** NaN unless the text is one decimal number. Some exporters write their locale's comma. */
export function toNumber(text: string | undefined): number {
  const isDecimal = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i.test(text ?? '');
  return isDecimal ? Number(text!.replace(',', '.')) : NaN;
}
