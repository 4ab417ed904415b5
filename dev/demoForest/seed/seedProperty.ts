import { mergeGeometries } from '@latvus/domain/geometry/merge.ts';
import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import { planImport } from '@latvus/domain/imports/plan/planImport.ts';
import { readImportTable } from '@latvus/domain/imports/rows/importRows.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { prepareRecord } from '@latvus/domain/records/prepareRecord.ts';

import { createStandCollection, type DemoProperty } from '../demoProperties.ts';
import type { SeedContext } from './seedContext.ts';

/** Creates the property and imports its stands as a user's file would be. Returns the compartments. */
export async function seedProperty(
  { admin, createId, saveMissing }: SeedContext,
  demoProperty: DemoProperty,
): Promise<Compartment[]> {
  const { name, ownerName } = demoProperty;
  const now = new Date();
  const stands = createStandCollection(demoProperty);
  const boundary = mergeGeometries(stands.features.map(({ geometry }) => geometry));
  const property = createRecord('property', {
    id: createId(name),
    name,
    ownerName,
    boundary,
    updatedAt: now.toISOString(),
  });

  const preview = await admin.uploadFile<ImportPreview>(
    '/imports/preview',
    {},
    new Blob([JSON.stringify(stands)]),
    'stands.geojson',
  );
  let idCount = 0;
  const { additions, problems } = planImport(
    readImportTable(preview, { columnMapping: preview.suggestedMapping }, [], now),
    {},
    { propertyId: property.id, compartments: [], now, createId: () => createId(`${name}/${idCount++}`) },
  );
  if (problems.length > 0) throw new Error(`The stands of ${name} have import problems: ${JSON.stringify(problems)}`);
  await saveMissing(admin, [{ entity: 'property', record: property }, ...additions]);
  return additions.map(({ record }) => prepareRecord('compartment', record));
}
