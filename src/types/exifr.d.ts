declare module 'exifr/dist/lite.esm.js' {
  export function parse(
    bytes: Uint8Array,
    options: { reviveValues: boolean },
  ): Promise<Record<string, unknown> | undefined>;
}
