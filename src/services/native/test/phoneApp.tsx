import { expect, jest } from '@jest/globals';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { AppRegistry } from 'react-native';

import { MapCanvas } from '../../../components/map/MapCanvas.tsx';

export const token = `header.${btoa(JSON.stringify({ iat: 0, exp: 3600 }))}.access-token`;

/** Evaluates the phone's entry module. The server is unreachable except for `replies`: bodies, or functions of the request's body, by URL. */
export function loadPhoneApp(apiUrl, replies = {}) {
  jest.useFakeTimers();
  // The bottom sheet warns that the test renderer has no native view handles.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  axios.defaults.adapter = async (config) => {
    if (!(config.url in replies)) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const reply = replies[config.url];
    const body = typeof reply === 'function' ? reply(JSON.parse(config.data)) : reply;
    return { status: 200, data: JSON.stringify(body), headers: {}, config };
  };
  globalThis.WebSocket = class {
    close() {}
  };
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../../index.ts');
  return registerComponent.mock.lastCall[1]();
}

export function createLocation([longitude, latitude], timestamp = Date.now()) {
  return { coords: { longitude, latitude, accuracy: 3 }, timestamp };
}

export async function pressButton(label) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

/** Sends the layout event after which a MapCanvas mounts its map. */
export async function layOutMaps() {
  const nativeEvent = { layout: { width: 390, height: 700 } };
  for (const canvas of screen.UNSAFE_queryAllByType(MapCanvas))
    await act(async () => fireEvent(canvas.children[0], 'layout', { nativeEvent }));
}

/** MapLibre Native rejects a whole source for one short line or ring, or for NaN, which JSON turns into null. */
function isNativeGeoJson({ type, features, geometry, coordinates }) {
  if (type === 'FeatureCollection') return features.every(isNativeGeoJson);
  if (type === 'Feature') return isNativeGeoJson(geometry);
  if (type.startsWith('Multi'))
    return coordinates.every((part) => isNativeGeoJson({ type: type.slice('Multi'.length), coordinates: part }));
  if (type === 'LineString' && coordinates.length < 2) return false;
  if (type === 'Polygon' && (coordinates.length === 0 || coordinates.some((ring) => ring.length < 4))) return false;
  return coordinates.flat(2).every(Number.isFinite);
}

/** Validates the style, with its sources and layers, of the map that was mounted last, and returns it. */
export function validateMapStyle() {
  const map = screen.UNSAFE_getAllByType('Map').at(-1);
  const { mapStyle } = map.props;
  const style = { ...mapStyle, sources: {}, layers: [...mapStyle.layers] };
  for (const source of map.findAll(({ type }) => ['GeoJSONSource', 'RasterSource', 'VectorSource'].includes(type))) {
    const { id, children: _children, ...sourceProps } = source.props;
    expect(style.sources).not.toHaveProperty([id]);
    if (sourceProps.data) expect({ id, isValid: isNativeGeoJson(sourceProps.data) }).toEqual({ id, isValid: true });
    style.sources[id] = { type: source.type.replace('Source', '').toLowerCase(), ...sourceProps };
    for (const layer of source.findAllByType('Layer')) {
      const { beforeId, ...layerProps } = layer.props;
      // The native map never draws a layer whose beforeId is missing.
      expect(mapStyle.layers).toContainEqual(expect.objectContaining({ id: beforeId }));
      style.layers.push({ ...layerProps, source: id });
    }
  }
  expect(validateStyleMin(style)).toEqual([]);
  return style;
}
