import { z } from 'zod';

import { createPlotStratum } from '@latvus/domain/plots/plotValues.ts';
import { MIN_TREE_HEIGHT_M } from '@latvus/domain/plots/stratumVolume.ts';
import {
  type PlotDesign,
  type PlotStratum,
  plotStratumSchema,
  type SamplePlot,
  samplePlotSchema,
} from '@latvus/domain/records/samplePlot.ts';
import type { Quantity, UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { createNumberInputSchema, formatNumberInput } from '../../utils/forms/numberInput.ts';

export const COUNTED_SPECIES = ['pine', 'spruce', 'birch', 'other'] as const;
export type CountedSpecies = (typeof COUNTED_SPECIES)[number];

type NumberFieldName = 'relascopeFactor' | 'radiusM' | `${CountedSpecies}${'Diameter' | 'Height'}`;

export type PlotFormValues = Record<NumberFieldName, string> &
  Pick<SamplePlot, 'method' | 'geometry' | 'accuracyM' | 'note' | 'photoKeys'> & {
    counts: Record<CountedSpecies, number>;
  };
export type PlotFields = PlotDesign & Pick<SamplePlot, 'strata' | 'geometry' | 'accuracyM' | 'note' | 'photoKeys'>;

export const PLOT_QUANTITIES = {
  relascopeFactor: 'basalArea',
  radiusM: 'length',
  ...Object.fromEntries(
    COUNTED_SPECIES.flatMap((species) => [
      [`${species}Diameter`, 'diameter'],
      [`${species}Height`, 'length'],
    ]),
  ),
} as Record<NumberFieldName, Quantity>;

/** The form holds the first stratum of each counted species. Another client may have stored more. */
function findStratum({ strata }: SamplePlot, species: CountedSpecies): PlotStratum | undefined {
  return strata.find((stratum) => stratum.species === species);
}

function getStemCount(plot: SamplePlot, species: CountedSpecies): number {
  const stratum = findStratum(plot, species);
  return stratum ? (stratum.stemCount ?? Math.ceil(stratum.basalAreaM2Ha / plot.relascopeFactor)) : 0;
}

function readNumbers(plot: SamplePlot): [NumberFieldName, number | undefined][] {
  return [
    ['relascopeFactor', plot.relascopeFactor],
    ['radiusM', plot.radiusM],
    ...COUNTED_SPECIES.flatMap((species): [NumberFieldName, number | undefined][] => [
      [`${species}Diameter`, findStratum(plot, species)?.meanDiameterCm || undefined],
      [`${species}Height`, findStratum(plot, species)?.meanHeightM],
    ]),
  ];
}

export function createPlotFormValues(plot: SamplePlot, unitSystem: UnitSystem): PlotFormValues {
  const { method, geometry, accuracyM, note, photoKeys } = plot;
  const texts = readNumbers(plot).map(([name, value]) => [
    name,
    formatNumberInput(value, { quantity: PLOT_QUANTITIES[name], unitSystem }),
  ]);
  const counts = Object.fromEntries(COUNTED_SPECIES.map((species) => [species, getStemCount(plot, species)]));
  return { ...Object.fromEntries(texts), counts, method, geometry, accuracyM, note, photoKeys };
}

/** Checks only the fields on screen: those of the chosen method and of the counted species. */
export function createPlotFormSchema(plot: SamplePlot, unitSystem: UnitSystem): z.ZodType<PlotFields, PlotFormValues> {
  const storedValues = createPlotFormValues(plot, unitSystem);
  const storedNumbers = new Map(readNumbers(plot));

  return z.custom<PlotFormValues>().transform((values, context) => {
    const { method, counts, geometry, accuracyM, note, photoKeys } = values;
    const addIssue = (name: NumberFieldName, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });

    function parseNumber(name: NumberFieldName, label: string, schema: z.ZodType<number | null>): number {
      // An untouched value keeps its precision, which its text in other units has lost.
      const storedNumber = values[name] === storedValues[name] && storedNumbers.get(name);
      if (storedNumber) return storedNumber;
      const { data, error } = createNumberInputSchema(label, schema, {
        quantity: PLOT_QUANTITIES[name],
        unitSystem,
      }).safeParse(values[name]);
      if (error) addIssue(name, error.issues[0].message);
      return data ?? 0;
    }

    const { relascopeFactor, radiusM } = samplePlotSchema.shape;
    const design = { method, relascopeFactor: plot.relascopeFactor, radiusM: plot.radiusM };
    if (method === 'stemCount') design.radiusM = parseNumber('radiusM', t('fieldRules:fields.radius'), radiusM);
    else
      design.relascopeFactor = parseNumber('relascopeFactor', t('fieldRules:fields.relascopeFactor'), relascopeFactor);

    function parseStratum(species: CountedSpecies): PlotStratum {
      const { shape } = plotStratumSchema;
      const meanHeightM = parseNumber(`${species}Height`, t('fieldRules:fields.height'), shape.meanHeightM);
      const meanDiameterCm = parseNumber(
        `${species}Diameter`,
        t('fieldRules:fields.diameter'),
        shape.meanDiameterCm.nullable(),
      );
      if (meanDiameterCm === 0 && (method === 'relascope' || meanHeightM >= MIN_TREE_HEIGHT_M))
        addIssue(`${species}Diameter`, t('records:required', { label: t('fieldRules:fields.diameter') }));
      const stored = findStratum(plot, species);
      if (stored?.stemCount === null && counts[species] === storedValues.counts[species])
        return { ...stored, meanDiameterCm, meanHeightM };
      return createPlotStratum({ species, stemCount: counts[species], meanDiameterCm, meanHeightM }, design);
    }

    const strata = [
      ...COUNTED_SPECIES.filter((species) => counts[species] > 0).map(parseStratum),
      ...plot.strata.filter((stratum) => COUNTED_SPECIES.every((species) => findStratum(plot, species) !== stratum)),
    ];
    return { ...design, strata, geometry, accuracyM, note, photoKeys };
  });
}
