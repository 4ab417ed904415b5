import type { PickedFile, PickerService, PickResult } from '../../src/types/fileServices.ts';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture' | 'webkitdirectory'>>;

function chooseFiles(options: InputOptions): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = (): void => {
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
          mimeType: file.type || 'application/octet-stream',
        })),
      );
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

// A file input needs no permission, so a localStorage entry stands in for the phone's setting.
async function choosePhotos(options: InputOptions): Promise<PickResult> {
  if (localStorage.getItem('photoPermission') === 'denied') return { isDenied: true };
  const files = await chooseFiles(options);
  return {
    isDenied: false,
    files: options.webkitdirectory ? files.filter(({ mimeType }) => mimeType === 'image/jpeg') : files,
  };
}

export const browserPickers: PickerService = {
  takePhoto: () => choosePhotos({ accept: 'image/*', capture: 'environment' }),
  recoverPhotos: async () => [],
  pickPhotos: () => choosePhotos({ accept: 'image/*', multiple: true }),
  listPhotoSources: () => ['directory', 'files', 'library'],
  pickOriginalPhotos: (source) =>
    choosePhotos({ accept: 'image/jpeg', multiple: true, webkitdirectory: source === 'directory' }),
  pickFile: async () => (await chooseFiles({})).at(0) ?? null,
  pickFiles: () => chooseFiles({ multiple: true }),
};
