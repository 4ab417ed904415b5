import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { BaseNavigationContainer } from '@react-navigation/native';
import '@testing-library/react-native/dont-cleanup-after-each';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { offsetPosition } from '../../../dev/support/offsetPosition.ts';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { MAP_MODES } from '../../screens/map/mapModes.ts';
import { sessionChanged } from '../../store/core/sessionSlice.ts';
import { layOutMaps, loadPhoneApp, pressButton, validateMapStyle } from './test/phoneApp.tsx';
import {
  compartment,
  geometry,
  otherProperty,
  propertyId,
  routeParams,
  writePhoneStorage,
} from './test/phoneFixture.ts';

let store;
let navigation;

/** A phone does not draw a string outside Text, which the test renderer and a browser accept. */
function listUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listUnwrappedStrings);
}

async function openRoute(name, params) {
  await act(async () => navigation.reset({ routes: [{ name, params }] }));
  await layOutMaps();
  await act(() => jest.advanceTimersByTimeAsync(500));
  const routeNames = screen.UNSAFE_root.findAll(({ props }) => props.route).map(({ props }) => props.route.name);
  expect(routeNames).toContain(params?.screen ?? name);
  expect({ name, isMissing: screen.UNSAFE_queryByType(MissingRecord) !== null }).toEqual({ name, isMissing: false });
  expect(listUnwrappedStrings(screen.root)).toEqual([]);
  if (screen.UNSAFE_queryByType('Map')) validateMapStyle();
}

async function openAllRoutes(excludedName) {
  const routeNames = navigation.getRootState().routeNames.filter((name) => name !== excludedName);
  for (const name of routeNames) await openRoute(name, routeParams);
  return routeNames;
}

function findNavigation() {
  return screen.UNSAFE_getByType(BaseNavigationContainer).props.ref.current;
}

beforeAll(async () => {
  await writePhoneStorage();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const App = loadPhoneApp('https://latvus.invalid');
  render(<App />);
  await screen.findByLabelText('New property');
  store = screen.UNSAFE_getByType(StoreProvider).props.store;
  navigation = findNavigation();
});

// React logs every rendering error, including one that the error boundary catches.
afterEach(() => {
  const loggedErrors = console.error.mock.calls.map((logArguments) => logArguments.join(' '));
  console.error.mockClear();
  expect(loggedErrors).toEqual([]);
});

afterAll(cleanup);

test('every screen of a team member mounts, and loads only the properties that it shows', async () => {
  expect(await openAllRoutes('OfflineMaps')).toEqual(expect.arrayContaining(['Map', 'Proposal', 'MissionImport']));
  expect([...store.getState().data.unloadedPropertyIds]).toEqual([otherProperty.id]);
  // Each visible row needs its property's records for the size of the download.
  await openRoute('OfflineMaps');
  expect([...store.getState().data.unloadedPropertyIds]).toEqual([]);
});

test.each(['Properties', 'Work', 'Team', 'Settings'])('the %s tab mounts', (name) =>
  openRoute('Tabs', { screen: name }),
);

test.each(Object.keys(MAP_MODES))('the %s mode gives the native map a valid style after each tap', async (mode) => {
  await openRoute('Map', { propertyId, mode });
  expect(screen.UNSAFE_queryByType(MAP_MODES[mode].Component)).not.toBeNull();
  for (const azimuthDeg of [0, 120, 240]) {
    const lngLat = offsetPosition(findLabelPosition(geometry), azimuthDeg, 20);
    await act(async () => screen.UNSAFE_getByType('Map').props.onPress({ nativeEvent: { lngLat } }));
    expect(Object.values(validateMapStyle().sources).map(({ type }) => type)).toEqual(
      expect.arrayContaining(['raster', 'vector']),
    );
  }
});

test.each([{ recordId: compartment.id }, { recordId: routeParams.damageId }, { mode: 'measure' }])(
  "Android's Back closes the layer panel, then clears %j, and only then leaves the map",
  async (params) => {
    const backListeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
    const pressBack = () => act(async () => [...backListeners].some((listener) => listener()));
    await openRoute('Map', { propertyId, ...params });
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await pressButton('Layers');

    expect(await pressBack()).toBe(true);
    expect(screen.UNSAFE_queryAllByType(Sheet)).toHaveLength(params.recordId ? 1 : 0);
    expect(navigation.getCurrentRoute().params).toEqual({ propertyId, ...params });
    expect(await pressBack()).toBe(true);
    expect(navigation.getCurrentRoute().params).toEqual({ propertyId });
    expect(await pressBack()).toBe(false);
    platform.restore();
  },
);

test('a draft outlives a rendering error', async () => {
  await openRoute('CompartmentEditor', routeParams);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Windfall by the road'));
  // The screen throws without its params.
  await act(async () => navigation.navigate('PropertyOverview'));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  console.error.mockClear();

  await pressButton('Continue');
  navigation = findNavigation();
  await openRoute('Drafts');
  await act(async () => fireEvent.press(screen.getByText(`Compartment ${compartment.number}`)));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windfall by the road');
});

test('every screen of a user without a team, and of a signed-out user, mounts', async () => {
  const profile = { ...store.getState().session.profile, team: null };
  await act(async () => store.dispatch(sessionChanged({ profile })));
  expect(await openAllRoutes()).toContain('TeamSetup');
  await act(async () => store.dispatch(sessionChanged({ phase: 'signedOut' })));
  expect(await openAllRoutes()).toEqual(['SignIn', 'SignUp']);
});
