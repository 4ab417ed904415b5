import { copyFileSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { compartmentSchema } from '@latvus/domain/records/compartment.ts';

import { getReferencePath, hasReferenceData } from '../../../../../dev/test/referenceData.ts';
import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { queryDatabase } from '../readers/geoPackageDatabase.ts';
import { startGisTestServer } from '../test/gisTestServer.ts';

const SAMPLE_PATH = join(import.meta.dirname, '../test/files/forest-centre-meanage.gpkg');

const { previewFile } = await startGisTestServer();

/** The preview's rows, with each list parsed by the compartment's schema. */
async function readStands(path, content = readFileSync(path)) {
  return (await previewFile(basename(path), content)).features.map(({ properties }) => {
    for (const field of ['strata', 'recommendations', 'notifiedCuttings']) {
      properties[field] = compartmentSchema.shape[field].parse(JSON.parse(properties[field]));
    }
    return properties;
  });
}

/** A GeoPackage geometry in hexadecimal: the header, then a CurvePolygon whose ring is a CircularString of 3 points. */
function encodeCircle() {
  const coordinates = Float64Array.of(400_000, 6_900_000, 400_100, 6_900_000, 400_000, 6_900_000);
  return `47500001fb0b0000010a00000001000000010800000003000000${Buffer.from(coordinates.buffer).toString('hex')}`;
}

it('reads the current values and the felling ban of a file that has only some of the tables', async () => {
  expect(await readStands(SAMPLE_PATH)).toMatchObject([
    { number: '5.1', ageYears: 60, meanHeightM: 19.5, volumeM3Ha: 210, isProtected: false, measuredAt: '2026-01-01' },
    { number: '5.2', ageYears: 110, meanHeightM: 26, volumeM3Ha: 390, isProtected: true, measuredAt: '2026-01-01' },
  ]);
});

it.each([
  [
    'is a column of the stand table',
    'DROP TABLE restriction; ALTER TABLE stand ADD cuttingrestriction; UPDATE stand SET cuttingrestriction = 9 WHERE standid = 7000002',
  ],
  [
    'belongs to a stand with a curved boundary',
    `UPDATE stand SET geometry = x'${encodeCircle()}' WHERE standid = 7000002`,
  ],
])('reads a felling ban that %s', async (_, statements) => {
  const path = join(createTestDirectory(), 'stands.gpkg');
  copyFileSync(SAMPLE_PATH, path);
  queryDatabase(path, (database) => {
    // The triggers of the spatial index call functions that only GDAL defines.
    for (const { name } of database.all("SELECT name FROM sqlite_master WHERE type = 'trigger'"))
      database.exec(`DROP TRIGGER "${name}"`);
    database.exec(statements);
  });
  expect(await readStands(path)).toMatchObject([{ isProtected: false }, { isProtected: true, volumeM3Ha: 390 }]);
});

it('reads the whole plan of a stand in the standard XML', async () => {
  const xml = `<ForestPropertyData><Stand id="7" realEstateId="91">
    <StandBasicData><StandNumber>3</StandNumber><FertilityClass>7</FertilityClass><SoilType>61</SoilType>
      <Accessibility>4</Accessibility><CuttingRestriction>8</CuttingRestriction></StandBasicData>
    <TreeStandData><TreeStandDataDate type="2" date="2026-07-31">
      <TreeStratum><TreeSpecies>4</TreeSpecies><Storey>1</Storey><Volume>90</Volume></TreeStratum>
      <TreeStratum><TreeSpecies>2</TreeSpecies><Storey>2</Storey><Volume>5</Volume></TreeStratum>
      <TreeStandSummary><Volume>90</Volume><VolumeGrowth>4.5</VolumeGrowth><DevelopmentClass>03</DevelopmentClass></TreeStandSummary>
    </TreeStandDataDate></TreeStandData>
    <SpecialFeatures><SpecialFeature><FeatureInfo>Liito-orava</FeatureInfo></SpecialFeature>
      <SpecialFeature><FeatureCode>618</FeatureCode></SpecialFeature>
      <SpecialFeature><FeatureCode>1650</FeatureCode></SpecialFeature></SpecialFeatures>
    <Operations>
      <Operation mainType="1"><OperationType>2</OperationType><ProposalData><ProposalYear>2029</ProposalYear></ProposalData>
        <Cutting><CuttingVolume>35</CuttingVolume></Cutting></Operation>
      <Operation mainType="2"><OperationType>302</OperationType>
        <CompletionData><CompletionDate>1995-06-01</CompletionDate></CompletionData></Operation>
    </Operations></Stand></ForestPropertyData>`;
  expect(await readStands('a.xml', xml)).toMatchObject([
    {
      sourceId: '7',
      realEstateId: '91',
      siteClass: 6,
      fertilityClass: 7,
      soilType: 'peat',
      harvestSeason: 'winter',
      isProtected: false,
      cuttingRestriction: 'noFinalFelling',
      protectionReason: 'Liito-orava; Puro (koodi 618); Erityispiirre (koodi 1650)',
      developmentClass: 'advanced',
      growthM3Ha: 4.5,
      strata: [{ species: 'birch', volumeM3Ha: 90 }],
      recommendations: [{ type: 'thinning', method: 'firstThinning', year: 2029, volumeM3Ha: 35 }],
    },
  ]);
});

describe.skipIf(!hasReferenceData)('a published file', () => {
  it.each([
    ['nuuksio/MV_L4132D.gpkg', { recommendationCount: 4849, volumeCount: 1840, banCount: 145 }],
    ['nuuksio/second-schema.gpkg', { recommendationCount: 84 + 197, volumeCount: 118, banCount: 20, reasonCount: 20 }],
    ['stands/finnish-standard.xml', { recommendationCount: 113, volumeCount: 60, banCount: 2 }],
  ])('%s keeps %j', async (path, expectedCounts) => {
    const stands = await readStands(getReferencePath(path));
    expect({
      recommendationCount: stands.flatMap(({ recommendations }) => recommendations).length,
      volumeCount: stands.filter(({ volumeM3Ha }) => volumeM3Ha !== null).length,
      banCount: stands.filter(({ isProtected }) => isProtected).length,
      reasonCount: stands.filter(({ protectionReason }) => protectionReason).length,
    }).toMatchObject(expectedCounts);
    const inconsistentStands = stands.filter(
      ({ strata, volumeM3Ha }) =>
        Math.abs(strata.reduce((sum, stratum) => sum + stratum.volumeM3Ha, 0) - volumeM3Ha) > 1,
    );
    expect(inconsistentStands).toEqual([]);
  });
});
