import compartmentRules from './compartmentRules.ts';
import fieldRules from './fieldRules.ts';
import flightRules from './flightRules.ts';
import geometry from './geometry.ts';
import imports from './imports.ts';
import layerRules from './layerRules.ts';
import planning from './planning.ts';
import pricing from './pricing.ts';
import records from './records.ts';
import server from './server.ts';
import standFiles from './standFiles.ts';
import syncRules from './syncRules.ts';

export const en = {
  compartmentRules,
  fieldRules,
  flightRules,
  geometry,
  imports,
  layerRules,
  planning,
  pricing,
  records,
  server,
  standFiles,
  syncRules,
};
