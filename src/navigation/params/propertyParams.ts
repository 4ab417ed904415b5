import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { Placement } from '../../types/placement.ts';

export type MapMode =
  | 'drawCompartment'
  | 'editBoundary'
  | 'markDamage'
  | 'newAction'
  | 'planFlight'
  | 'harvestFilter'
  | 'measure'
  | 'select'
  | 'goTo'
  | 'markSite'
  | 'relocate'
  | 'reviewDamage'
  | 'actionArea';

export type PropertyParams = {
  PropertyEditor: { propertyId?: string; isContactOpen?: boolean };
  PropertyOverview: { propertyId: string };
  Map: {
    propertyId: string;
    mode?: MapMode;
    /** Without a mode, the compartment or damage record whose sheet is open; otherwise the record that the mode starts on. */
    recordId?: string;
    /** The camera moves to these bounds. */
    focusBounds?: Bounds;
  };
  DamageList: { propertyId: string };
  Photo: { uri: string };
  DamageEditor: {
    propertyId: string;
    damageId: string;
    /** Set for a new record. */
    observation?: Placement;
  };
  MarkerEditor: {
    propertyId: string;
    markerId: string;
    /** Set for a new marker. */
    observation?: Placement;
  };
  PlotEditor: { propertyId: string; plotId: string; newPlot?: { compartmentId: string; observedAt: string } };
  /** `actionIds` are chosen at first. */
  WorkOrder: { propertyId: string; actionIds?: string[] };
};
