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

export function formatWpmlDocument(elements: XmlElements): string {
  return serializeXml({
    kml: {
      '@xmlns': 'http://www.opengis.net/kml/2.2',
      '@xmlns:wpml': 'http://www.dji.com/wpmz/1.0.6',
      Document: addNamespacePrefixes(elements),
    },
  });
}
