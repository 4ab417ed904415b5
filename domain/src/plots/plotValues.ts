import { SQUARE_METRES_PER_HECTARE } from '../geometry/area.ts';
import type { Compartment } from '../records/compartment.ts';
import type { PlotDesign, PlotStratum, SamplePlot } from '../records/samplePlot.ts';
import { calculateStemsPerHa, calculateStratumVolumes, type TimberVolumes } from './stratumVolume.ts';

export interface StratumValues extends PlotStratum, TimberVolumes {
  stemsPerHa: number;
}

type CountedStratum = Omit<PlotStratum, 'basalAreaM2Ha' | 'stemCount'> & { stemCount: number };

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function sumField<Field extends string>(items: readonly Record<Field, number>[], field: Field): number {
  return items.reduce((sum, item) => sum + item[field], 0);
}

function convertCircleCount(stemCount: number, radiusM: number): number {
  return (stemCount * SQUARE_METRES_PER_HECTARE) / (Math.PI * radiusM ** 2);
}

/** On a circle, the basal area is that at which the volume model has the counted number of stems. */
export function createPlotStratum(
  counted: CountedStratum,
  { method, relascopeFactor, radiusM }: PlotDesign,
): PlotStratum {
  if (method === 'relascope') return { ...counted, basalAreaM2Ha: counted.stemCount * relascopeFactor };
  if (counted.meanDiameterCm === 0) return { ...counted, basalAreaM2Ha: 0 };
  const stemsPerM2 = calculateStemsPerHa({ ...counted, basalAreaM2Ha: 1 });
  return { ...counted, basalAreaM2Ha: convertCircleCount(counted.stemCount, radiusM) / stemsPerM2 };
}

export function listStratumValues(plot: PlotDesign & Pick<SamplePlot, 'strata' | 'fertilityClass'>): StratumValues[] {
  const countStems = (stratum: PlotStratum): number => {
    if (plot.method === 'stemCount' && stratum.stemCount !== null)
      return convertCircleCount(stratum.stemCount, plot.radiusM);
    return stratum.meanDiameterCm > 0 ? calculateStemsPerHa(stratum) : 0;
  };
  return plot.strata.map((stratum) => ({
    ...stratum,
    ...calculateStratumVolumes(stratum, plot.fertilityClass),
    stemsPerHa: countStems(stratum),
  }));
}

/** Sets the plot's computed fields. The sawlog quality depends on the site of its `compartment`. */
export function computePlotVolumes(plot: SamplePlot, compartment: Compartment | undefined): SamplePlot {
  const fertilityClass = compartment?.fertilityClass ?? compartment?.siteClass ?? null;
  const strata = listStratumValues({ ...plot, fertilityClass });
  const sumVolume = (field: keyof TimberVolumes): number => roundToTenth(sumField(strata, field));
  return {
    ...plot,
    fertilityClass,
    volumeM3Ha: sumVolume('volumeM3Ha'),
    sawlogM3Ha: sumVolume('sawlogM3Ha'),
    pulpwoodM3Ha: sumVolume('pulpwoodM3Ha'),
  };
}
