import { afterAll, beforeAll, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { BaseNavigationContainer } from '@react-navigation/native';
import '@testing-library/react-native/dont-cleanup-after-each';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, waitForDismissal } from 'expo-sharing';
import { tasks } from 'expo-task-manager';
import { Provider as StoreProvider } from 'react-redux';

import { setStoredValue } from '../../store/core/storedValues.ts';
import { defineOfflineMap, selectPlannedRegions } from '../../store/layers/offlineMapSelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { layOutMaps, loadPhoneApp, pressButton, token, validateMapStyle } from './test/phoneApp.tsx';
import {
  basemap,
  compartment,
  profile,
  propertyId,
  pullCursor,
  routeParams,
  writePhoneStorage,
} from './test/phoneFixture.ts';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const replies = {};
let App;

beforeAll(async () => {
  await writePhoneStorage();
  App = loadPhoneApp('https://latvus.invalid', replies);
  await jest.advanceTimersByTimeAsync(100);
});

test('the background task renews the session and sends queued work while no view is mounted', async () => {
  const push = jest.fn(({ changes }) => ({
    results: changes.map(({ id }) => ({ id, status: 'applied', record: null })),
    derivedRecords: [],
    overwriteNotices: [],
  }));
  const { since, databaseEpoch } = pullCursor;
  const page = { records: [], overwriteNotices: [], nextSince: since, hasMore: false, databaseEpoch };
  Object.assign(replies, {
    '/auth/refresh': { token, refreshToken: 'next', user: profile.user },
    '/team': profile,
    '/sync/push': push,
    '/sync/pull': { ...page, serverTime: new Date() },
  });
  const runTask = async () => (await Promise.all([tasks.get('latvus-sync')(), jest.advanceTimersByTimeAsync(100)]))[0];

  expect([await runTask(), await runTask()]).toEqual([BackgroundTaskResult.Success, BackgroundTaskResult.Success]);
  const sentIds = push.mock.calls.flatMap(([{ changes }]) => changes.map(({ recordId }) => recordId));
  expect(sentIds).toEqual([routeParams.damageId, routeParams.proposalId]);
});

describe('with the screens mounted', () => {
  let store;

  async function openRoute(name, params = routeParams) {
    const navigation = screen.UNSAFE_getByType(BaseNavigationContainer).props.ref.current;
    await act(async () => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name, params }] }));
    await layOutMaps();
    await act(() => jest.advanceTimersByTimeAsync(500));
  }

  async function setConnection(isConnected) {
    for (const [listener] of NetInfo.addEventListener.mock.calls) await act(async () => listener({ isConnected }));
    await act(() => jest.advanceTimersByTimeAsync(500));
  }

  /** The origins of the basemap's visible sources, from the bottom. */
  function listBasemapOrigins() {
    const { layers, sources } = validateMapStyle();
    return layers
      .filter(({ type, layout }) => type === 'raster' && layout.visibility === 'visible')
      .map(({ source }) => new URL(sources[source].tiles[0]).protocol);
  }

  beforeAll(async () => {
    render(<App />);
    await screen.findByLabelText('New property');
    store = screen.UNSAFE_getByType(StoreProvider).props.store;
  });
  afterAll(cleanup);

  test("a coarse download lies below the server's tiles online, and above them offline", async () => {
    await openRoute('Map', { propertyId });
    const region = selectPlannedRegions(store.getState(), propertyId).find(({ layer }) => layer.id === basemap.id);
    const offlineMap = { regions: [{ ...region, maxZoom: basemap.minZoom }], completedAt: compartment.updatedAt };
    await act(() => store.dispatch(setStoredValue(defineOfflineMap(propertyId), offlineMap)));

    await setConnection(true);
    expect(listBasemapOrigins()).toEqual(['file:', 'https:']);
    await setConnection(false);
    expect(listBasemapOrigins()).toEqual(['https:', 'file:']);
  });

  test('a second tap opens no second share sheet, and after cancelling the file can be shared again', async () => {
    let dismissSheet;
    waitForDismissal.mockImplementationOnce(() => new Promise((resolve) => (dismissSheet = resolve)));
    await openRoute('FlightExport');
    await pressButton('Share waypoint file');
    await pressButton('Share waypoint file');
    await act(async () => dismissSheet());
    expect(shareAsync).toHaveBeenCalledTimes(1);
    // The receiving app may read the file after the sheet has closed.
    expect(new File(shareAsync.mock.lastCall[0]).size).toBeGreaterThan(0);

    await openRoute('FlightExport');
    await pressButton('Share waypoint file');
    await expect(shareAsync.mock.results[1].value).resolves.toBeUndefined();
  });

  test('a proposal is printed without any outside resource, and shared as a PDF', async () => {
    printToFileAsync.mockImplementation(async () => {
      const file = new File(Paths.cache, 'printed.pdf');
      file.write('%PDF');
      return { uri: file.uri };
    });
    await openRoute('Proposal');
    await pressButton('Share PDF');
    await act(() => jest.advanceTimersByTimeAsync(500));

    const [{ html }] = printToFileAsync.mock.lastCall;
    expect(html).toContain(profile.team.name);
    expect(html).not.toMatch(/(src|href)="(?!data:|#)/);
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/Proposal.*\.pdf$/i),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  test('a save onto a full disk is reported, keeps the typed text, and succeeds once there is space', async () => {
    const getNote = () => selectRecord(store.getState(), 'compartment', compartment.id).note;
    await openRoute('CompartmentEditor');
    const { multiSet } = AsyncStorage;
    AsyncStorage.multiSet = () => Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'));
    await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Windfall by the road'));
    await pressButton('Save');
    expect(await screen.findAllByText(/Could not save on this phone/)).not.toEqual([]);
    expect(getNote()).not.toBe('Windfall by the road');

    AsyncStorage.multiSet = multiSet;
    await pressButton('Save');
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(getNote()).toBe('Windfall by the road');
  });
});
