/** Rounded to 6 decimals, which removes the binary error of the addition. */
export function sumVolumeM3(items: readonly { volumeM3: number }[]): number {
  return Number(items.reduce((sum, { volumeM3 }) => sum + volumeM3, 0).toFixed(6));
}
