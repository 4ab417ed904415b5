/** A file outside the app's storage. `uri` may not survive a restart: FileStore.importFile keeps a copy. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
  mimeType: string;
}

/** The app's durable files. Paths are relative and `/`-separated; writes create missing directories. */
export interface FileStore {
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Consumes `source` if it is a picker's temporary copy. */
  importFile(source: PickedFile, path: string): Promise<void>;
  /** Copies a bundled asset, given by the value of its import, to `path`. */
  importAsset(assetModule: number | string, path: string): Promise<void>;
  /** Reads at most the first `byteCount` bytes, without loading the rest. */
  readHead(source: PickedFile, byteCount: number): Promise<Uint8Array>;
  /** Returns the image at `path` as a JPEG data URI that is `widthPx` wide. */
  readImageDataUri(path: string, widthPx: number): Promise<string>;
  readBase64(path: string): Promise<string>;
  hasFile(path: string): Promise<boolean>;
  /** Names of the directory's direct children; empty when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Total size of a directory tree; 0 when it does not exist. */
  getDirectorySizeBytes(path: string): Promise<number>;
  /** Deletes the temporary copies that pickers, image resizing and printing made at least `minAgeMs` ago. */
  deleteTemporaryFiles(minAgeMs: number): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
  /** A URI that an Image can show. */
  getImageUri(path: string): Promise<string>;
  /** A URL that the map view can load. Placeholders such as `{z}` in `pathTemplate` are kept. */
  getMapUrl(pathTemplate: string): string;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  /** A FileStore path, whose last segment is sent as the file name, or a picked file. */
  source: string | PickedFile;
  mimeType: string;
  /** Multipart fields, sent before the `file` part. */
  fields: Record<string, string>;
  onProgress?: (sentBytes: number, totalBytes: number) => void;
}

export interface DownloadRequest extends TransferRequest {
  path: string;
}

/** Both calls resolve for every HTTP status, and reject on a connection error or an abort. Neither has a timeout. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Creates the file at `path` atomically, and only for status 200. */
  downloadFile(request: DownloadRequest): Promise<{ status: number }>;
}

/** A cancelled picker gives no files. */
export type PickResult = { isDenied: false; files: PickedFile[] } | { isDenied: true };

export type PhotoSource = 'directory' | 'files' | 'library';

export interface PickerService {
  takePhoto(): Promise<PickResult>;
  /** The result of a picker during which the system ended the app. It is returned once. */
  recoverPhotos(): Promise<PickedFile[]>;
  /** Library photos as compressed JPEG; EXIF may be lost. */
  pickPhotos(): Promise<PickResult>;
  /** The sources that keep a photo's GPS tags on this device. */
  listPhotoSources(): PhotoSource[];
  /** Unmodified JPEG files with their EXIF. `directory` includes subdirectories. */
  pickOriginalPhotos(source: PhotoSource): Promise<PickResult>;
  pickFile(): Promise<PickedFile | null>;
  pickFiles(): Promise<PickedFile[]>;
}
