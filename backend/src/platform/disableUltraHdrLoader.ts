import sharp from 'sharp';

/**
 * libvips searches the whole of every JPEG that it opens for an Ultra HDR gain map, at 2 ms per megabyte. Without that
 * loader such a file opens as the ordinary JPEG that it also is. The setting applies to the whole process.
 */
export function disableUltraHdrLoader(): void {
  sharp.block({ operation: ['VipsForeignLoadUhdr'] });
}
