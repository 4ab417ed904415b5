export interface UploadedFile {
  /** Inside a directory that is private to the request. */
  path: string;
  /** The file's name on the client. */
  fileName: string;
  byteCount: number;
}
