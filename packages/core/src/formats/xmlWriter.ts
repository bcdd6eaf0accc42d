export type XmlLines = string[];

type Attributes = Record<string, string | number | null | undefined>;

function escapeText(value: string | number): string {
  return String(value)
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ' ')
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Attributes without a value are left out. */
export function element(name: string, attributes: Attributes, children: XmlLines[] = []): XmlLines {
  const opening = Object.entries(attributes).reduce(
    (text, [key, value]) => (value == null ? text : `${text} ${key}="${escapeText(value)}"`),
    `<${name}`,
  );
  if (children.length === 0) return [`${opening}/>`];
  return [`${opening}>`, ...children.flat().map((line) => `  ${line}`), `</${name}>`];
}

export function textElement(name: string, text: string | number): XmlLines {
  return [`<${name}>${escapeText(text)}</${name}>`];
}

export function xmlDocument(root: XmlLines): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root.join('\n')}\n`;
}

/** To about a tenth of a millimetre, and never with an exponent, which GPX forbids. */
export function degrees(value: number): string {
  return value.toFixed(9).replace(/\.?0+$/, '');
}
