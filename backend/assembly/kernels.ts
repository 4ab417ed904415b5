// Entry point of the WebAssembly module. The caller owns all memory above the static data; nothing here allocates.
export { deflateColorTile } from './deflate';
export { describeKeypoint } from './descriptor';
export { listEpipolarInliers, sumEpipolarEquations } from './epipolar';
export { detectExtrema } from './extrema';
export { encodeJpegScan, isTileOpaque } from './jpeg';
export { calculateSignatures, searchBySignature, searchByWindow } from './matching';
export { findOrientations } from './orientation';
export { blurImage, convertToFixedPoint, convertToLuminance, downsampleImage } from './scaleSpace';
export { calculateReprojectionCost } from './reprojection';
export { addReprojectionErrors, applyPointStep } from './schurComplement';
export { solveSkyline } from './skyline';
export { matchSemiGlobally, transformCensus } from './stereo';
export { lowerViewCosts } from './viewCosts';
export { accumulateCells, warpCells } from './warp';
