import type { ImageSourcePropType } from 'react-native';

import type { MarkerType } from '@latvus/domain/records/siteMarker.ts';

import crossing from '../../../assets/images/markers/crossing.png';
import haulRoad from '../../../assets/images/markers/haulRoad.png';
import heritageSite from '../../../assets/images/markers/heritageSite.png';
import landing from '../../../assets/images/markers/landing.png';
import natureSite from '../../../assets/images/markers/natureSite.png';
import other from '../../../assets/images/markers/other.png';
import powerLine from '../../../assets/images/markers/powerLine.png';
import retentionTrees from '../../../assets/images/markers/retentionTrees.png';
import softGround from '../../../assets/images/markers/softGround.png';
import stream from '../../../assets/images/markers/stream.png';

/** The images that a layer's `icon-image` can name. Both map views add them to their style. */
export const MAP_IMAGES: Record<MarkerType, ImageSourcePropType> = {
  landing,
  haulRoad,
  crossing,
  stream,
  powerLine,
  softGround,
  retentionTrees,
  natureSite,
  heritageSite,
  other,
};
