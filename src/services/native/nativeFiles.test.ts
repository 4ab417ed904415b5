import { expect, jest, test } from '@jest/globals';
import { File, Paths, UploadType } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeDocuments } from './nativeDocuments.ts';
import { nativeFileStore as files } from './nativeFileStore.ts';
import { nativeFileTransfer } from './nativeFileTransfer.ts';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

jest.useFakeTimers();

const request = { url: 'https://latvus.example.com/media', headers: { Authorization: 'Bearer token' } };

function createCachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

test('files are imported, listed, measured and deleted by relative path', async () => {
  const { uri } = createCachedFile('picked.jpg', 'abcdef');
  await files.importFile({ uri }, 'account/photos/first');
  await files.writeBytes('account/tiles/1/2', new Uint8Array(4));

  expect([new File(uri).exists, activateKeepAwakeAsync.mock.calls.length]).toEqual([false, 1]);
  expect(await files.getFreeSpaceBytes()).toBe(64e9);
  expect((await files.listDirectory('account')).sort()).toEqual(['photos', 'tiles']);
  expect(await files.readBase64('account/photos/first')).toBe('YWJjZGVm');
  expect(await files.getDirectorySizeBytes('account')).toBe(10);

  await files.deletePath('account/photos/first');
  expect(await files.hasFile('account/photos/first')).toBe(false);
  await files.deletePath('account');
  await files.deletePath('account');
  expect(await files.listDirectory('account')).toEqual([]);
});

test('a stored URI has no character that java.net.URI rejects', async () => {
  expect(await files.getImageUri('missions/DJI [1]^ä.JPG')).toBe(
    'file:///mock/document/missions/DJI%20%5B1%5D%5E%C3%A4.JPG',
  );
});

test.each([
  { content: 'tile', failure: null, expectedStatus: 200 },
  { content: '', failure: null, expectedStatus: 204 },
  { content: '', failure: 'Unable to download a file: response has status: 401', expectedStatus: 401 },
  { content: '', failure: 'Unable to download a file: response has status 404', expectedStatus: 404 },
  { content: 'ti', failure: 'Connection reset', expectedStatus: null },
])(
  'a download with status $expectedStatus leaves a file only when it is complete',
  async ({ content, failure, expectedStatus }) => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
      destination.write(content);
      if (failure) throw new Error(failure);
      return destination;
    });
    const path = `downloads/${expectedStatus}`;
    const { status } = await nativeFileTransfer.downloadFile({ ...request, path }).catch(() => ({ status: null }));

    expect(status).toBe(expectedStatus);
    expect(await files.hasFile(path)).toBe(expectedStatus === 200);
    expect(Paths.cache.list().filter(({ name }) => name.endsWith('.partial'))).toEqual([]);
  },
);

test('an upload is multipart and reports a refusal by its status', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 401, body: '{}' });
  const result = await nativeFileTransfer.uploadFile({
    ...request,
    source: 'photo',
    mimeType: 'image/jpeg',
    fields: { key: 'a' },
  });

  expect(result.status).toBe(401);
  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      parameters: { key: 'a' },
      headers: request.headers,
    }),
  );
});

test('auto-lock is disabled during a transfer, and enabled again after a failed one', async () => {
  let rejectUpload;
  jest.clearAllMocks();
  jest.spyOn(File.prototype, 'upload').mockReturnValue(new Promise((_resolve, reject) => (rejectUpload = reject)));
  const upload = nativeFileTransfer.uploadFile({ ...request, source: 'photo' });
  jest.runAllTimers();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  rejectUpload(new Error('Connection reset'));
  await expect(upload).rejects.toThrow('Connection reset');
  jest.runAllTimers();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a PDF is printed on A4 and shared under its own name', async () => {
  printToFileAsync.mockResolvedValue({ uri: createCachedFile('random.pdf', '%PDF').uri });
  await nativeDocuments.sharePdf('<p>Proposal</p>', 'Proposal.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['Proposal.pdf', '%PDF']);
});

test('a head is read again when its handle was closed', async () => {
  const { uri } = createCachedFile('drone.jpg', 'abcdef');
  const readBytes = () => {
    throw new Error('Bad file descriptor');
  };
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce({ readBytes, close() {} });
  expect(await files.readHead({ uri }, 2)).toEqual(new Uint8Array([97, 98]));
});

test('a copy onto a full disk leaves no partial file, and keeps its source', async () => {
  const source = createCachedFile('large.jpg', 'abcdef');
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.write('abc');
    throw new Error('ENOSPC');
  });
  await expect(files.importFile(source, 'full/photo')).rejects.toThrow('ENOSPC');
  expect([source.exists, await files.hasFile('full/photo')]).toEqual([true, false]);
  expect(Paths.cache.list().filter(({ name }) => name.endsWith('.partial'))).toEqual([]);
});

test('temporary copies are swept by age, and other cached files stay', async () => {
  const cachedFiles = ['ImagePicker/photo.jpg', 'DocumentPicker/stands.zip', 'Offer.pdf', 'ExponentAsset-1.ttf'].map(
    (path) => new File(Paths.cache, path),
  );
  for (const file of cachedFiles) file.create({ intermediates: true });
  jest.spyOn(File.prototype, 'info').mockReturnValue({ modificationTime: Date.now() - 1000 });
  await files.deleteTemporaryFiles(2000);
  expect(cachedFiles.map(({ exists }) => exists)).toEqual([true, true, true, true]);
  await files.deleteTemporaryFiles(500);
  expect(cachedFiles.map(({ exists }) => exists)).toEqual([false, false, false, true]);
});
