import type { Bounds, DamageGeometry } from '@latvus/domain/records/geometrySchemas.ts';

export type MapMode =
  'drawCompartment' | 'editBoundary' | 'markDamage' | 'newAction' | 'planFlight' | 'harvestFilter' | 'measure';

export type PropertyParams = {
  PropertyEditor: { propertyId?: string };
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
  DamageEditor: {
    propertyId: string;
    damageId: string;
    /** Set for a new record. */
    observation?: { geometry: DamageGeometry; accuracyM: number | null; observedAt: string };
  };
};
