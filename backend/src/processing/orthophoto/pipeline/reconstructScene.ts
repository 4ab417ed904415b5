import { createDisjointSets, findRoot, mergeSets } from '../math/disjointSets.ts';
import { calculateMedian } from '../math/statistics.ts';
import { createAlignedScene } from '../mosaic/alignedScene.ts';
import { createApproximateScene } from '../mosaic/approximateScene.ts';
import type { Scene } from '../mosaic/scene.ts';
import type { Survey } from '../photos/survey.ts';
import { alignCameras } from '../reconstruction/alignCameras.ts';
import { areCamerasOblique, isLevelCertain, removeDriftingAltitudes } from '../cameras/levelling.ts';
import { createCameraPriors } from '../cameras/cameraPriors.ts';
import { estimateFlightHeight, initializeCameras } from '../reconstruction/initialCameras.ts';
import {
  type AlignmentFailure,
  assessAlignment,
  hasObliqueTags,
  meetsUsablePhotoThreshold,
} from '../reconstruction/qualityGate.ts';
import { buildTracks, type MatchedPair } from '../matching/tracks.ts';

// A pair that implies a height outside this range has a wrong GPS tag, or is the same image twice.
const MIN_FLIGHT_HEIGHT_M = 5;
const MAX_FLIGHT_HEIGHT_M = 1000;
/** Fewer connected photos have too few GPS positions to fix their tilt and scale. */
const MIN_COMPONENT_SIZE = 6;

export interface Reconstruction {
  scene: Scene;
  failure: AlignmentFailure | null;
  /** Null when the photos are placed by GPS alone. With a `failure`, only the position of the whole is in doubt. */
  gpsResidualM: number | null;
}

function removeSmallComponents(pairs: MatchedPair[], photoCount: number): MatchedPair[] {
  const parents = createDisjointSets(photoCount);
  for (const { firstIndex, secondIndex } of pairs) mergeSets(parents, firstIndex, secondIndex);
  return pairs.filter(({ firstIndex }) => -parents[findRoot(parents, firstIndex)] >= MIN_COMPONENT_SIZE);
}

function countLinkedPhotos(pairs: MatchedPair[]): number {
  return new Set(pairs.flatMap((pair) => [pair.firstIndex, pair.secondIndex])).size;
}

/** Returns an aligned scene if the photos fit together, and otherwise one that is placed by GPS. */
export function reconstructScene(
  survey: Survey,
  featurePoints: Float32Array[],
  matchedPairs: MatchedPair[],
  plannedAltitudeM: number,
  followsTerrain: boolean,
): Reconstruction {
  const priors = createCameraPriors(survey);
  const getHeightM = (pair: MatchedPair): number => estimateFlightHeight(pair, priors);
  const plausiblePairs = matchedPairs
    .filter((pair) => getHeightM(pair) > MIN_FLIGHT_HEIGHT_M && getHeightM(pair) < MAX_FLIGHT_HEIGHT_M)
    .sort((first, second) => second.featureIndices.length - first.featureIndices.length);
  const pairs = removeSmallComponents(plausiblePairs, priors.length);
  const taggedHeightM = calculateMedian(survey.photos.flatMap((photo) => photo.relativeAltitudeM ?? []));
  const isLinked = meetsUsablePhotoThreshold(countLinkedPhotos(pairs), priors.length);
  const flightHeightM = isLinked ? calculateMedian(pairs.map(getHeightM)) : taggedHeightM || plannedAltitudeM;
  const initialCameras = initializeCameras(priors, pairs, flightHeightM);
  const createApproximateResult = (failure: AlignmentFailure): Reconstruction => ({
    failure,
    gpsResidualM: null,
    scene: createApproximateScene(survey, initialCameras, flightHeightM),
  });
  if (hasObliqueTags(priors)) return createApproximateResult('obliquePhotos');
  if (!isLinked) {
    const hasMatches = meetsUsablePhotoThreshold(
      countLinkedPhotos(removeSmallComponents(matchedPairs, priors.length)),
      priors.length,
    );
    return createApproximateResult(hasMatches ? 'inconsistentGps' : 'tooFewMatches');
  }

  const tracks = buildTracks(featurePoints, pairs);
  const taggedBundle = alignCameras(initialCameras, priors, tracks, flightHeightM, { holdsAltitude: !followsTerrain });
  const levelPriors = removeDriftingAltitudes(taggedBundle.cameras, priors);
  const datumZ = calculateMedian(taggedBundle.cameras.map(({ center }) => center[2]));
  const bundle = levelPriors
    ? alignCameras(
        initializeCameras(levelPriors, pairs, flightHeightM, datumZ),
        levelPriors,
        tracks,
        flightHeightM,
        // A barometer that made the tags drift also made the drone climb or sink.
        { isLevel: true, holdsAltitude: false },
      )
    : taggedBundle;
  const { failure, registeredIndices, gpsResidualM } = assessAlignment(bundle, tracks, bundle.priors);
  if (failure && failure !== 'inconsistentGps') return createApproximateResult(failure);
  const levelFailure = isLevelCertain(bundle.cameras, priors, levelPriors !== null) ? null : 'unreliableAltitudes';
  if ((failure ?? levelFailure) && areCamerasOblique(bundle.cameras, priors))
    return createApproximateResult('obliquePhotos');
  return {
    failure: failure ?? levelFailure,
    gpsResidualM,
    scene: createAlignedScene(survey, bundle, registeredIndices),
  };
}
