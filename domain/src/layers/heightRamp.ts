/** Stops of the tree height tiles and their legend. Lightness falls with height, so the order survives colour blindness. */
export const HEIGHT_RAMP: readonly { heightM: number; rgb: readonly [number, number, number] }[] = [
  { heightM: 0, rgb: [255, 251, 214] },
  { heightM: 5, rgb: [222, 239, 165] },
  { heightM: 10, rgb: [166, 215, 134] },
  { heightM: 15, rgb: [98, 184, 111] },
  { heightM: 20, rgb: [36, 143, 95] },
  { heightM: 25, rgb: [14, 103, 100] },
  { heightM: 30, rgb: [22, 64, 104] },
  { heightM: 35, rgb: [42, 24, 84] },
];
