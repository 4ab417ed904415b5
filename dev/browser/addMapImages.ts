import { Asset } from 'expo-asset';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { MAP_IMAGES } from '../../src/services/map/mapImages.ts';

// Requested at start-up, so that the service worker has them before the network goes.
const images = Object.entries(MAP_IMAGES).map(([name, source]) => ({
  name,
  image: Object.assign(new Image(), { src: Asset.fromModule(source as number).uri }),
}));

export async function addMapImages(map: MapLibreMap): Promise<void> {
  await Promise.all(images.map(({ image }) => image.decode()));
  // A map that was removed meanwhile has no style.
  if (map.style) for (const { name, image } of images) map.addImage(name, image);
}
