import sharp from 'sharp';

/** Returns a JPEG of random noise, so every call gives different bytes. */
export function createPhoto({ width = 64, height = 48, orientation = 1 } = {}): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
