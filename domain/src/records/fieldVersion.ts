import { z } from 'zod';

const fieldVersionSchema = z.object({
  changeId: z.string().regex(/^[^\0\p{Surrogate}]{0,250}$/u),
  updatedAt: z.iso.datetime(),
  updatedBy: z.guid().nullable(),
  /** Other users who saved the same value without having seen this write. */
  coauthorIds: z.array(z.guid()).optional(),
  /** serverUpdatedAt of the commit that stored the value or its last coauthor. Recovery from a restore keeps it. */
  storedAt: z.iso.datetime(),
  /** Position of the write among those of its record. */
  sequence: z.number(),
  /** Set when no user typed the value. Such a value does not prevent a delete. */
  origin: z.enum(['import', 'link']).optional(),
  /** Only for `deleted`: the compartment that took over this one's land. */
  mergedIntoId: z.guid().optional(),
});

/** The write that gave a field, or a group of fields, its value. */
export type FieldVersion = z.output<typeof fieldVersionSchema>;

/** By field name. `*` stands for every field that is not listed. */
export const fieldVersionsSchema = z.record(z.string().regex(/^[\w*:]{1,80}$/), fieldVersionSchema);
export type FieldVersions = z.output<typeof fieldVersionsSchema>;
