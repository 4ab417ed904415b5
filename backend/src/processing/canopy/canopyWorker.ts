export { findCanopyLoss } from './findCanopyLoss.ts';
export { listCutAreas } from './listCutAreas.ts';
export { reconcileSuggestions } from './reconcileSuggestions.ts';
export { writeFlightCanopy } from './writeFlightCanopy.ts';
