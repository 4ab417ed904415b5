import accounts from './accounts.ts';
import actions from './actions.ts';
import bulk from './bulk.ts';
import common from './common.ts';
import compartments from './compartments.ts';
import damage from './damage.ts';
import device from './device.ts';
import documents from './documents.ts';
import exchange from './exchange.ts';
import field from './field.ts';
import flights from './flights.ts';
import layers from './layers.ts';
import map from './map.ts';
import missions from './missions.ts';
import navigation from './navigation.ts';
import offers from './offers.ts';
import outlook from './outlook.ts';
import properties from './properties.ts';
import proposals from './proposals.ts';
import sync from './sync.ts';

export const sv = {
  accounts,
  actions,
  bulk,
  common,
  compartments,
  damage,
  device,
  documents,
  exchange,
  field,
  flights,
  layers,
  map,
  missions,
  navigation,
  offers,
  outlook,
  properties,
  proposals,
  sync,
};
