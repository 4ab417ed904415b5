import { listStratumValues, sumField } from '@latvus/domain/plots/plotValues.ts';
import type { SamplePlot } from '@latvus/domain/records/samplePlot.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

/** The volume; for a stem count, the density first. */
export function describePlotResult(plot: SamplePlot, { formatQuantity }: Units): string {
  const isStemCount = plot.method === 'stemCount';
  return joinDetails(
    isStemCount && formatQuantity(sumField(listStratumValues(plot), 'stemsPerHa'), 'stemDensity'),
    (!isStemCount || plot.volumeM3Ha > 0) && formatQuantity(plot.volumeM3Ha, 'volumePerArea'),
  );
}

/** For example ["Spruce", "20 m²/ha · 24 cm · 20 m"]. */
export function describeStrata(plot: SamplePlot, { formatQuantity }: Units): [species: string, values: string][] {
  return listStratumValues(plot).map(({ species, basalAreaM2Ha, stemsPerHa, meanDiameterCm, meanHeightM }) => [
    t(`records:species.${species}`),
    joinDetails(
      plot.method === 'stemCount'
        ? formatQuantity(stemsPerHa, 'stemDensity')
        : formatQuantity(basalAreaM2Ha, 'basalArea'),
      meanDiameterCm > 0 && formatQuantity(meanDiameterCm, 'diameter'),
      formatQuantity(meanHeightM, 'length'),
    ),
  ]);
}
