import type { Position } from 'geojson';
import { createReadStream } from 'node:fs';
import { SaxesParser } from 'saxes';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { checkRowCount, checkRowVertexCount } from '../importLimits.ts';
import { createFileError } from './sourceLayer.ts';
import { decodeChunks, readHead } from './textDecoding.ts';

export interface XmlElement {
  /** Without a namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

/** Three full-precision numbers with their separators and indentation. */
const MAX_TUPLE_LENGTH = 80;

/**
 * Streams the file and converts each element that has one of `elementNames`, of which only one is in memory at a time.
 * `convertElement` returns null for an element that is not a row.
 */
export async function readXmlRows<Row>(
  path: string,
  encoding: string | undefined,
  elementNames: string[],
  convertElement: (element: XmlElement) => Row | null,
): Promise<Row[]> {
  const rows: Row[] = [];
  const openElements: XmlElement[] = [];
  const parser = new SaxesParser();

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name: name.slice(name.indexOf(':') + 1), attributes, children: [], text: '' };
    if (openElements.length === 0 && !elementNames.includes(element.name)) return;
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    const row = element && openElements.length === 0 ? convertElement(element) : null;
    if (row) checkRowCount(rows.push(row));
  });
  parser.on('error', (error) => {
    throw createFileError(createMessage('imports:files.invalidXml', { reason: error.message }));
  });

  const declaredEncoding = /^<\?xml[^>]+encoding=["']([\w-]+)/.exec((await readHead(path)).toString('latin1'))?.[1];
  for await (const chunk of decodeChunks(createReadStream(path), encoding ?? declaredEncoding)) parser.write(chunk);
  parser.close();
  return rows;
}

/** The outermost descendants of `element` that have one of `names`, in document order. */
export function findElements(element: XmlElement | undefined, ...names: string[]): XmlElement[] {
  const matches: XmlElement[] = [];
  function visitElement(child: XmlElement): void {
    if (names.includes(child.name)) matches.push(child);
    else child.children.forEach(visitElement);
  }
  element?.children.forEach(visitElement);
  return matches;
}

export function getChildText(element: XmlElement | undefined, name: string): string | undefined {
  return element?.children.find((child) => child.name === name)?.text.trim();
}

/** Reads the `coordinates` of KML and GML 2, or the `posList` of GML 3. Altitudes are dropped. */
export function readPositions(element: XmlElement): Position[] {
  const [list] = findElements(element, 'coordinates', 'posList');
  checkRowVertexCount((list?.text.length ?? 0) / MAX_TUPLE_LENGTH);
  const tokens = list?.text.replace(/,\s+/g, ',').match(/\S+/g) ?? [];
  if (list?.name !== 'posList') return tokens.map((tuple) => tuple.split(',', 2).map((text) => Number(text || NaN)));
  const dimension = list.attributes.srsDimension === '3' ? 3 : 2;
  return Array.from({ length: Math.ceil(tokens.length / dimension) }, (_, index) =>
    tokens.slice(index * dimension, index * dimension + 2).map(Number),
  );
}

/** Reads a KML or GML `Polygon`. */
export function readPolygonRings(polygon: XmlElement): Position[][] {
  const boundaries = [
    ...findElements(polygon, 'outerBoundaryIs', 'exterior'),
    ...findElements(polygon, 'innerBoundaryIs', 'interior'),
  ];
  return boundaries.flatMap((boundary) => findElements(boundary, 'LinearRing')).map(readPositions);
}
