import type { ReactElement } from 'react';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { ImportPlan } from '@latvus/domain/imports/planImport.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { Card } from '../../components/Card.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';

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
          caption={t('exchange:summary.new')}
          value={formatNumber(additions.length)}
          detail={additions.length > 0 ? formatQuantity(addedAreaHa, 'area') : undefined}
        />
        <FigureTile caption={t('exchange:summary.updated')} tone="information" value={formatNumber(updatedCount)} />
        <FigureTile
          caption={t('exchange:summary.unchanged')}
          tone="neutral"
          value={formatNumber(unchangedCount + updates.length - updatedCount)}
        />
        <FigureTile
          caption={t('exchange:summary.leftOut')}
          tone={skippedCount > 0 ? 'error' : 'neutral'}
          value={formatNumber(skippedCount)}
        />
      </FigureGrid>
      {updates.length > 0 && (
        <Card tone="information">
          <SwitchRow
            label={t('exchange:summary.update')}
            hint={t('exchange:summary.updateHint')}
            value={shouldUpdate}
            onChange={onChangeShouldUpdate}
          />
        </Card>
      )}
    </>
  );
}
