import { type ReactElement, useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { containsPosition } from '@latvus/domain/geometry/containment.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { isAccuracyPoor } from '@latvus/domain/tracks/locationFix.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { usePosition } from '../../hooks/usePosition.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { describePosition } from '../placement/placementText.ts';
import type { PlotFields, PlotFormValues } from './plotForm.ts';

interface PlotPositionProps {
  form: UseFormReturn<PlotFormValues, unknown, PlotFields>;
  compartment: Compartment;
}

/**
 * Gives a new plot the first fix that is taken while stems are counted. A fix outside `compartment` is not stored,
 * because a plot with a position belongs to the compartment that it lies in.
 */
export function PlotPosition({ form: { control, setValue }, compartment }: PlotPositionProps): ReactElement {
  const units = useUnits();
  const { fix } = usePosition();
  const [geometry, accuracyM, counts] = useWatch({ control, name: ['geometry', 'accuracyM', 'counts'] });
  const insideFix = fix && containsPosition(compartment.geometry, fix.position) ? fix : null;
  const isPositionDue = !geometry && Object.values(counts).some((count) => count > 0);

  useEffect(() => {
    if (!isPositionDue || !insideFix) return;
    setValue('accuracyM', insideFix.accuracyM);
    setValue('geometry', { type: 'Point', coordinates: insideFix.position });
  }, [isPositionDue, insideFix, setValue]);

  if (geometry)
    return (
      <InlineMessage
        tone={isAccuracyPoor(accuracyM) ? 'amber' : 'green'}
        icon="crosshairs-gps"
        message={describePosition({ geometry, accuracyM }, units)}
      />
    );
  if (insideFix)
    return <InlineMessage tone="information" icon="crosshairs-gps" message={t('field:plot.positionPending')} />;
  return (
    <InlineMessage
      tone="amber"
      icon="crosshairs-question"
      message={t(fix ? 'field:plot.outside' : 'field:plot.noFix')}
    />
  );
}
