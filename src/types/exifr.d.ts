declare module 'exifr/dist/lite.esm.js' {
  export function gps(bytes: Uint8Array): Promise<{ latitude?: number; longitude?: number } | undefined>;
}
