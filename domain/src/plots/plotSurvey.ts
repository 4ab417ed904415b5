import type { Action } from '../records/action.ts';
import type { Compartment, Species } from '../records/compartment.ts';
import type { SamplePlot } from '../records/samplePlot.ts';
import { getCompletionTime } from '../timber/cuttingHistory.ts';
import { recordMeasurement } from '../timber/recordMeasurement.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { calculateMarginOfError } from './confidenceInterval.ts';
import { listStratumValues, roundToTenth, type StratumValues, sumField } from './plotValues.ts';

const MAX_SURVEY_DURATION_MS = 90 * 24 * 3_600_000;

type MeanValues = Omit<StratumValues, 'species' | 'stemCount'>;

/** The mean of plots that measure one state of a compartment. */
export interface PlotSurvey {
  plotCount: number;
  /** The time of the newest plot. */
  measuredAt: string;
  mean: MeanValues;
  /** The dominant species first. */
  strata: (MeanValues & { species: Species })[];
  /** Half the width of the 95% interval; null for one plot. */
  volumeMarginM3Ha: number | null;
  stemMarginPerHa: number | null;
}

/**
 * Divides one compartment's `plots`, newest first. A plot is `earlier` when it is over 90 days older than the newest,
 * or when one of the compartment's `actions` was done between the two.
 */
export function partitionPlots(
  plots: readonly SamplePlot[],
  actions: readonly Action[],
): Record<'latest' | 'earlier', SamplePlot[]> {
  const sorted = [...plots].sort((first, second) => Date.parse(second.observedAt) - Date.parse(first.observedAt));
  if (sorted.length === 0) return { latest: [], earlier: [] };
  const newestMs = Date.parse(sorted[0].observedAt);
  const workTimesMs = actions
    .filter(({ status }) => status === 'done')
    .map((action) => new Date(getCompletionTime(action)).getTime())
    .filter((timeMs) => timeMs <= newestMs);
  const startMs = Math.max(newestMs - MAX_SURVEY_DURATION_MS, ...workTimesMs);
  const latest = sorted.filter(({ observedAt }) => Date.parse(observedAt) >= startMs);
  return { latest, earlier: sorted.slice(latest.length) };
}

/** Trees are weighted by basal area, and seedlings, which have no volume, by their number. */
function getWeightField(strata: readonly MeanValues[]): 'basalAreaM2Ha' | 'stemsPerHa' {
  return sumField(strata, 'volumeM3Ha') > 0 ? 'basalAreaM2Ha' : 'stemsPerHa';
}

function averageStrata(strata: readonly StratumValues[], plotCount: number): MeanValues {
  const weightField = getWeightField(strata);
  const totalWeight = sumField(strata, weightField);
  const averageAmount = (field: keyof MeanValues): number => roundToTenth(sumField(strata, field) / plotCount);
  const averageDimension = (field: keyof MeanValues): number =>
    totalWeight &&
    roundToTenth(strata.reduce((sum, stratum) => sum + stratum[field] * stratum[weightField], 0) / totalWeight);
  return {
    volumeM3Ha: averageAmount('volumeM3Ha'),
    sawlogM3Ha: averageAmount('sawlogM3Ha'),
    pulpwoodM3Ha: averageAmount('pulpwoodM3Ha'),
    basalAreaM2Ha: averageAmount('basalAreaM2Ha'),
    stemsPerHa: Math.round(averageAmount('stemsPerHa')),
    meanDiameterCm: averageDimension('meanDiameterCm'),
    meanHeightM: averageDimension('meanHeightM'),
  };
}

/** `plots` is not empty. A species that a plot lacks counts as 0 there. */
export function summarizePlots(plots: readonly SamplePlot[]): PlotSurvey {
  const strataByPlot = plots.map(listStratumValues);
  const strata = strataByPlot.flat();
  const weightField = getWeightField(strata);
  const calculateMargin = (field: keyof MeanValues): number | null =>
    calculateMarginOfError(strataByPlot.map((plotStrata) => sumField(plotStrata, field)));
  return {
    plotCount: plots.length,
    measuredAt: plots.reduce((latest, { observedAt }) => (observedAt > latest ? observedAt : latest), ''),
    mean: averageStrata(strata, plots.length),
    strata: [...groupByKey(strata, ({ species }) => species).values()]
      .map((group) => ({ species: group[0].species, ...averageStrata(group, plots.length) }))
      .sort((first, second) => second[weightField] - first[weightField]),
    volumeMarginM3Ha: calculateMargin('volumeM3Ha'),
    stemMarginPerHa: calculateMargin('stemsPerHa'),
  };
}

export function isSurveyApplied(compartment: Compartment, { mean, measuredAt }: PlotSurvey): boolean {
  const hasSameValues = (Object.keys(mean) as (keyof MeanValues)[]).every(
    (field) => compartment[field] === mean[field],
  );
  return hasSameValues && compartment.measuredAt === measuredAt;
}

/** Makes `survey` the compartment's measurement, dated by its plots, so that later cuttings and growth still count. */
export function applySurvey(
  compartment: Compartment,
  { mean, strata, measuredAt }: PlotSurvey,
  actions: readonly Action[],
  now: Date,
): Compartment {
  const values = {
    ...mean,
    species: strata.at(0)?.species,
    strata: strata.map((stratum) => ({ ...stratum, ageYears: null })),
  };
  return recordMeasurement(compartment, values, { source: 'plots', now, measuredAt, actions });
}
