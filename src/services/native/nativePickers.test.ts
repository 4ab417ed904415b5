import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import { nativePickers } from './nativePickers.ts';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible', Current: 'current' },
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test('denied camera access is reported', async () => {
  expect(await nativePickers.takePhoto()).toEqual({ isDenied: true });
});

test('damage photos are converted to JPEG, and mission photos keep their EXIF', async () => {
  expect(await nativePickers.pickPhotos()).toEqual({ isDenied: false, files: [] });
  await nativePickers.pickOriginalPhotos('library');
  expect(launchImageLibraryAsync.mock.calls).toMatchObject([
    [{ preferredAssetRepresentationMode: 'compatible' }],
    [{ preferredAssetRepresentationMode: 'current', quality: 1 }],
  ]);
});

test("on Android, a card's directory is read recursively after the media location permission", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  const card = new Directory(Paths.cache, 'card');
  for (const path of ['DCIM/100/DJI 1.JPG', 'DCIM/100/DJI_2.MP4', 'DCIM/101/DJI_3.jpeg'])
    new File(card, path).create({ intermediates: true });
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockResolvedValueOnce(card)
    .mockRejectedValueOnce(new Error('The file picker was cancelled by the user'));

  expect((await nativePickers.pickOriginalPhotos('directory')).files.map(({ name }) => name)).toEqual([
    'DJI 1.JPG',
    'DJI_3.jpeg',
  ]);
  expect(requestPermission).toHaveBeenCalledWith('android.permission.ACCESS_MEDIA_LOCATION');
  expect(await nativePickers.pickOriginalPhotos('directory')).toEqual({ isDenied: false, files: [] });
});

test.each(['ios', 'android'])(
  'only iOS copies a picked file and offers its photo library for flights: %s',
  async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(await nativePickers.pickFile()).toBeNull();
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(platform === 'ios');
    expect(nativePickers.listPhotoSources().includes('library')).toBe(platform === 'ios');
  },
);

test('several layer files are picked at once', async () => {
  const assets = ['L41.png', 'L41.pgw'].map((name) => ({ name, uri: new File(Paths.cache, name).uri }));
  for (const { uri } of assets) new File(uri).create({ intermediates: true });
  getDocumentAsync.mockResolvedValueOnce({ assets });
  expect(await nativePickers.pickFiles()).toMatchObject(assets);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ multiple: true }));
});
