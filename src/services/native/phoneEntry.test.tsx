import { expect, test } from '@jest/globals';
import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { startLocationUpdatesAsync, stopLocationUpdatesAsync, watchPositionAsync } from 'expo-location';
import { tasks } from 'expo-task-manager';

import { LANGUAGES } from '@latvus/domain/i18n/i18n.ts';

import { offsetPosition } from '../../../dev/support/offsetPosition.ts';
import { createLocation, layOutMaps, loadPhoneApp, pressButton, token, validateMapStyle } from './test/phoneApp.tsx';

const team = { id: 'team-1', name: 'Metsätiimi', currency: 'EUR', createdAt: '2026-01-01T00:00:00.000Z' };
const user = { id: 'user-1', email: 'anna@example.com', displayName: 'Anna', teamId: team.id, role: 'admin' };
const REPLIES = {
  '/auth/login': { token, refreshToken: 'refresh-token', user },
  '/team': { team, user, members: [user], invitations: [], isInvited: false },
};

test('the phone entry mounts on the native adapters, and field work is saved without a server', async () => {
  const App = loadPhoneApp('https://latvus.example.com/', REPLIES);

  // A background launch mounts no view, so both tasks must exist by now.
  expect([...tasks.keys()].sort()).toEqual(['latvus-sync', 'latvus-track']);
  expect(registerTaskAsync).toHaveBeenCalledWith('latvus-sync', { minimumInterval: 15 });
  for (const language of LANGUAGES) expect(new Intl.PluralRules(language).select(1)).toBe('one');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');
  await pressButton('New property');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Kuusela'));
  await pressButton('Create property');
  await screen.findByLabelText('Overview');
  await layOutMaps();

  const corners = [[24, 60]];
  for (const azimuthDeg of [90, 0, 270]) corners.push(offsetPosition(corners.at(-1), azimuthDeg, 100));
  await pressButton('Draw compartment');
  for (const corner of corners) {
    act(() => watchPositionAsync.mock.lastCall[1](createLocation(corner)));
    await pressButton('Add at my position');
  }
  validateMapStyle();
  await pressButton('Save');
  expect(await screen.findByText('1 compartment · 1.00 ha')).toBeOnTheScreen();

  await pressButton('Mark damage');
  await pressButton('Walk a track');
  expect(startLocationUpdatesAsync).toHaveBeenCalledWith(
    'latvus-track',
    expect.objectContaining({ pausesUpdatesAutomatically: false }),
  );
  await act(() =>
    tasks.get('latvus-track')({
      data: { locations: corners.map((corner, index) => createLocation(corner, index * 90_000)) },
    }),
  );
  await pressButton('Close into area');
  expect(await screen.findByText('Area of 1.00 ha · Compartment 1')).toBeOnTheScreen();
  expect(stopLocationUpdatesAsync).toHaveBeenCalled();
  await pressButton('Save');

  expect(await screen.findByText(/3 pending/)).toBeOnTheScreen();
  expect(validateMapStyle().glyphs).toBe('file:///mock/document/glyphs/{fontstack}/{range}.pbf');
  expect(TransformRequestManager.addHeader).toHaveBeenLastCalledWith(
    expect.objectContaining({ value: `Bearer ${token}`, match: '^\\Qhttps://latvus.example.com/tiles/\\E' }),
  );
  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain('Kuusela');
  expect(storedText).not.toContain('-token');
});
