import type { z } from 'zod';

import type { DamageGeometry } from '../geometry/geometrySchemas.ts';

type FieldName<Fields> = keyof Fields & string;
type NullIfNever<Value> = [Value] extends [never] ? null : Value;
type GeometryFieldName<Fields> = {
  [Name in keyof Fields]-?: NonNullable<Fields[Name]> extends DamageGeometry ? Name : never;
}[keyof Fields];

/** The types of the required members follow from the schema, so a definition cannot overlook a geometry or photos. */
export interface EntityRules<Fields> {
  /** `property` for a record with a propertyId. */
  scope: 'propertyId' extends keyof Fields ? 'property' : 'team';
  /** Validated on every save, covered by the offline map, and drawn when versions are compared. */
  geometryField: NullIfNever<GeometryFieldName<Fields>>;
  /** The listed photos are uploaded with the record, kept by the clean-up, and united in a conflict. */
  photoField: NullIfNever<keyof Fields & 'photoKeys'>;
  /** `compartmentId` follows the record's location. `compartmentIds` covers every part of a split. */
  compartmentLink: NullIfNever<keyof Fields & ('compartmentId' | 'compartmentIds')>;
  /** Name of the entity's table in exportTables.ts; null if it is not exported. */
  exportContent: string | null;
  /** A pushed value is ignored. */
  serverOwnedFields?: readonly FieldName<Fields>[];
  /** Times that default to that of the first save and never change. */
  creationTimeFields?: readonly FieldName<Fields>[];
  /** Derived from other fields on every save, so they never conflict. */
  computedFields?: readonly FieldName<Fields>[];
  /** Fields that have a meaning only together. They change and conflict as one, under the first one's name. */
  fieldGroups?: readonly (readonly FieldName<Fields>[])[];
  /** All fields form one group. */
  isIndivisible?: boolean;
  /** Bookkeeping that no user enters. Nobody is told when such a value is lost. */
  internalFields?: readonly FieldName<Fields>[];
  /** Runs on the phone and on the server, after the geometry is validated. May throw RuleError. */
  computeFields?: (record: Fields) => Partial<Fields>;
}

export function defineEntity<Schema extends z.ZodObject, const Rules extends EntityRules<z.output<Schema>>>(
  schema: Schema,
  rules: Rules,
): Rules & { schema: Schema } {
  return { ...rules, schema };
}
