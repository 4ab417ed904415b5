import accounts from './accounts.ts';
import actions from './actions.ts';
import common from './common.ts';
import compartments from './compartments.ts';
import damage from './damage.ts';
import documents from './documents.ts';
import exchange from './exchange.ts';
import field from './field.ts';
import flights from './flights.ts';
import layers from './layers.ts';
import map from './map.ts';
import missions from './missions.ts';
import offers from './offers.ts';
import properties from './properties.ts';
import proposals from './proposals.ts';
import sync from './sync.ts';

export const en = {
  accounts,
  actions,
  common,
  compartments,
  damage,
  documents,
  exchange,
  field,
  flights,
  layers,
  map,
  missions,
  offers,
  properties,
  proposals,
  sync,
};
