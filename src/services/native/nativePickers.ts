import { type DocumentPickerOptions, getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PickedFile, PickerService, PickResult } from '../../types/fileServices.ts';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop.ts';

const JPEG_TYPE = 'image/jpeg';
const { Compatible, Current } = ImagePicker.UIImagePickerPreferredAssetRepresentationMode;

// Compatible turns HEIC into JPEG. iOS keeps EXIF only at quality 1.
const COMPRESSED_OPTIONS: ImagePicker.ImagePickerOptions = {
  quality: 0.8,
  preferredAssetRepresentationMode: Compatible,
};
const ORIGINAL_OPTIONS: ImagePicker.ImagePickerOptions = { quality: 1, preferredAssetRepresentationMode: Current };

function describeFile(uri: string, name?: string | null, mimeType: string = JPEG_TYPE): PickedFile {
  // The last segment of an Android content URI is a percent-encoded document path.
  return { uri, name: name ?? decodeURIComponent(uri).replace(/.*[/:]/, ''), sizeBytes: new File(uri).size, mimeType };
}

function describeAssets({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => describeFile(uri, fileName, mimeType));
}

async function pickFromLibrary(options: ImagePicker.ImagePickerOptions): Promise<PickResult> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return { isDenied: true };
  return {
    isDenied: false,
    files: describeAssets(await ImagePicker.launchImageLibraryAsync({ ...options, allowsMultipleSelection: true })),
  };
}

async function pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]> {
  // iOS deletes a picked file after about a minute. Android's URI stays readable, and its copy blocks the UI thread.
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: Platform.OS === 'ios' });
  return (assets ?? []).map(({ uri, name, mimeType }) =>
    describeFile(uri, name, mimeType ?? 'application/octet-stream'),
  );
}

/** Some Android providers, such as that of a drone on USB, put an opaque id in the URI instead of the name. */
function isJpegFile(file: File): boolean {
  return /\.jpe?g$/i.test(file.uri) || file.type === JPEG_TYPE;
}

async function listJpegFiles(directory: Directory): Promise<PickedFile[]> {
  let files: PickedFile[] = [];
  for (const entry of directory.list()) {
    if (entry instanceof Directory) files = files.concat(await listJpegFiles(entry));
    else if (isJpegFile(entry)) files.push(describeFile(entry.uri));
    // On Android a file's type and size are synchronous queries to another process, so the loop yields to input events.
    await yieldToEventLoop();
  }
  return files;
}

async function pickJpegDirectory(): Promise<PickedFile[]> {
  try {
    return await listJpegFiles(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (/cancell?ed/i.test(String(error))) return [];
    throw error;
  }
}

export const nativePickers: PickerService = {
  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { isDenied: true };
    return { isDenied: false, files: describeAssets(await ImagePicker.launchCameraAsync(COMPRESSED_OPTIONS)) };
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? describeAssets(result) : [];
  },

  pickPhotos: () => pickFromLibrary(COMPRESSED_OPTIONS),

  // Android's photo picker removes the GPS tags, whatever the permissions.
  listPhotoSources: () => (Platform.OS === 'ios' ? ['directory', 'files', 'library'] : ['directory', 'files']),

  async pickOriginalPhotos(source) {
    // Without this permission Android zeroes the GPS tags of every photo that it hands over.
    if (Platform.OS === 'android')
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION);
    if (source === 'library') return pickFromLibrary(ORIGINAL_OPTIONS);
    const files =
      source === 'directory' ? await pickJpegDirectory() : await pickDocuments({ type: JPEG_TYPE, multiple: true });
    return { isDenied: false, files };
  },

  pickFile: async () => (await pickDocuments({})).at(0) ?? null,
  pickFiles: () => pickDocuments({ multiple: true }),
};
