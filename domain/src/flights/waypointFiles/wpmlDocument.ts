/** An XML tree. An array repeats its element. Values are numbers and fixed keywords, so nothing is escaped. */
export interface WpmlElements {
  [name: string]: string | number | WpmlElements | WpmlElements[];
}

function formatElements(elements: WpmlElements, indent: string): string {
  return Object.entries(elements)
    .flatMap(([name, content]) => {
      // KML's own elements are capitalised, except coordinates. All others are in DJI's namespace.
      const tag = /^[A-Z]|^coordinates$/.test(name) ? name : `wpml:${name}`;
      return [content].flat().map((value) => {
        const text = typeof value === 'object' ? `\n${formatElements(value, `${indent}  `)}${indent}` : value;
        return `${indent}<${tag}>${text}</${tag}>\n`;
      });
    })
    .join('');
}

export function formatWpmlDocument(elements: WpmlElements): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:wpml="http://www.dji.com/wpmz/1.0.6">
${formatElements({ Document: elements }, '  ')}</kml>
`;
}
