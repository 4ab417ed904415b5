import type { ReactElement } from 'react';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { ImportPlan } from '@latvus/domain/imports/planImport.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { Card } from '../../components/Card.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useUnits } from '../../hooks/useUnits.ts';

interface ImportSummaryProps {
  plan: ImportPlan;
  shouldUpdate: boolean;
  onChangeShouldUpdate: (shouldUpdate: boolean) => void;
}

export function ImportSummary({ plan, shouldUpdate, onChangeShouldUpdate }: ImportSummaryProps): ReactElement {
  const { formatQuantity } = useUnits();
  const { additions, updates, unchangedCount, problems } = plan;
  const addedAreaHa = roundAreaHa(sumAreaM2(additions.map(({ record }) => record)));
  const updatedCount = shouldUpdate ? updates.length : 0;
  const skippedCount = problems.filter(({ isSkipped }) => isSkipped).length;

  return (
    <>
      <FigureGrid>
        <FigureTile
          caption="New"
          value={formatNumber(additions.length)}
          detail={additions.length > 0 ? formatQuantity(addedAreaHa, 'area') : undefined}
        />
        <FigureTile caption="Updated" tone="information" value={formatNumber(updatedCount)} />
        <FigureTile
          caption="Unchanged"
          tone="neutral"
          value={formatNumber(unchangedCount + updates.length - updatedCount)}
        />
        <FigureTile
          caption="Left out"
          tone={skippedCount > 0 ? 'error' : 'neutral'}
          value={formatNumber(skippedCount)}
        />
      </FigureGrid>
      {updates.length > 0 && (
        <Card tone="information">
          <SwitchRow
            label="Update existing compartments"
            hint="What the file has replaces what is saved. Notes are kept."
            value={shouldUpdate}
            onChange={onChangeShouldUpdate}
          />
        </Card>
      )}
    </>
  );
}
