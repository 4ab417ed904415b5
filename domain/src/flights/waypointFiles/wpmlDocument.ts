import { strToU8, zipSync } from 'fflate';

import { serializeXml, type XmlElements } from '../../utils/serializeXml.ts';

/** KML's own elements are capitalised, except `coordinates`. All others are in DJI's namespace. */
function addNamespacePrefixes(elements: XmlElements): XmlElements {
  return Object.fromEntries(
    Object.entries(elements).map(([name, content]) => [
      /^[A-Z]|^coordinates$/.test(name) ? name : `wpml:${name}`,
      typeof content === 'object' ? [content].flat().map(addNamespacePrefixes) : content,
    ]),
  );
}

export function createWpmlArchive(
  namespace: string,
  createdAt: Date,
  { template, waylines }: Record<'template' | 'waylines', XmlElements>,
): Uint8Array {
  const encodeDocument = (elements: XmlElements): Uint8Array =>
    strToU8(
      serializeXml({
        kml: {
          '@xmlns': 'http://www.opengis.net/kml/2.2',
          '@xmlns:wpml': namespace,
          Document: addNamespacePrefixes(elements),
        },
      }),
    );
  return zipSync(
    { 'wpmz/template.kml': encodeDocument(template), 'wpmz/waylines.wpml': encodeDocument(waylines) },
    { mtime: createdAt },
  );
}
