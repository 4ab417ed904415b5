import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { DamageObservation } from '../../store/damage/damageThunks.ts';

export type MapMode =
  'drawCompartment' | 'editBoundary' | 'markDamage' | 'newAction' | 'planFlight' | 'harvestFilter' | 'measure' | 'goTo';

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
  DamagePhoto: { uri: string };
  DamageEditor: {
    propertyId: string;
    damageId: string;
    /** Set for a new record. */
    observation?: DamageObservation;
  };
};
