import XmlBuilder from 'fast-xml-builder';

/** An array repeats its element, a name that starts with `@` is an attribute, and `#text` is the element's text. */
export interface XmlElements {
  [name: string]: string | number | XmlElements | XmlElements[];
}

/** XML 1.0 cannot represent most control characters or an unpaired surrogate, even as a reference. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressBooleanAttributes: false,
  format: true,
});

export function serializeXml(root: XmlElements): string {
  const text = builder.build({ '?xml': { '@version': '1.0', '@encoding': 'UTF-8' }, ...root });
  // A parser reads a literal carriage return as a line feed.
  return text.replace(INVALID_CHARACTER_PATTERN, '').replaceAll('\r', '&#13;');
}
