import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';

import { formatTileUrl, type RemoteEndpoint } from './fetchRemoteTile.ts';

interface EndpointOptions {
  /** A tile URL template or, with `wmsLayers`, a WMS address. */
  url: string;
  wmsLayers?: string;
  /** Each is `Name: value`. */
  headerLines?: string[];
  /** Replaces `{key}` in `url` and `headerLines`. */
  key?: string;
}

function addWmsParameters(url: URL, layers: string): void {
  const size = String(TILE_SIZE_PX);
  const given = Object.fromEntries([...url.searchParams].map(([name, value]) => [name.toUpperCase(), value]));
  const { VERSION = '1.3.0', STYLES = '', FORMAT = 'image/png', TRANSPARENT = 'TRUE' } = given;
  const parameters: Record<string, string> = {
    SERVICE: 'WMS',
    REQUEST: 'GetMap',
    VERSION,
    LAYERS: layers,
    STYLES,
    FORMAT,
    TRANSPARENT,
    [VERSION === '1.3.0' ? 'CRS' : 'SRS']: 'EPSG:3857',
    WIDTH: size,
    HEIGHT: size,
    BBOX: '{bbox-epsg-3857}',
  };
  const otherEntries = [...url.searchParams].filter(([name]) => !(name.toUpperCase() in parameters));
  url.search = new URLSearchParams([...otherEntries, ...Object.entries(parameters)]).toString();
}

/** Throws an Error that names the faulty option without quoting it. */
export function createRemoteEndpoint({
  url: urlText,
  wmsLayers,
  headerLines = [],
  key = '',
}: EndpointOptions): RemoteEndpoint {
  if (!key && [urlText, ...headerLines].some((text) => text.includes('{key}'))) {
    throw new Error('TILE_SOURCE_KEY must be set when --url or --header has {key}.');
  }
  const keyedUrl = urlText.trim().replaceAll('{key}', encodeURIComponent(key));
  if (!/^https?:/i.test(keyedUrl) || !URL.canParse(keyedUrl))
    throw new Error('--url must be an http or https address.');
  const url = new URL(keyedUrl);
  const headers: Record<string, string> = { 'user-agent': 'Latvus' };
  if (url.username) {
    headers.authorization = `Basic ${Buffer.from(decodeURIComponent(`${url.username}:${url.password}`)).toString('base64')}`;
    url.username = url.password = '';
  }
  for (const line of headerLines) {
    const [, name, value] = /^([\w-]+):\s*(.+)$/.exec(line.trim()) ?? [];
    if (!name) throw new Error('--header must have the form "Name: value".');
    headers[name.toLowerCase()] = value.replaceAll('{key}', () => key);
  }
  if (wmsLayers) addWmsParameters(url, wmsLayers);

  const urlTemplate = url.href.replace(/%7B([\w-]+)%7D/g, '{$1}');
  const [firstUrl, ...otherUrls] = [
    [1, 0, 0],
    [2, 0, 0],
    [1, 1, 0],
    [1, 0, 1],
  ].map(([zoom, x, y]) => formatTileUrl(urlTemplate, { zoom, x, y }));
  const unknownPlaceholder = /\{[\w-]+\}/.exec(firstUrl)?.[0];
  if (unknownPlaceholder) throw new Error(`Replace ${unknownPlaceholder} in --url with its value.`);
  if (otherUrls.includes(firstUrl)) {
    throw new Error(
      '--url needs {z}, {x} and {y}, or {TileMatrix}, {TileCol} and {TileRow}. For a WMS, add --wms-layers.',
    );
  }
  return { urlTemplate, headers };
}
