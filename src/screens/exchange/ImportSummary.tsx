import type { ReactElement } from 'react';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { ImportPlan, PlanOptions } from '@latvus/domain/imports/plan/importPlan.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import { Card } from '../../components/Card.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';

interface ImportSummaryProps {
  plan: ImportPlan;
  options: PlanOptions;
  onChange: (changes: PlanOptions) => void;
}

export function ImportSummary({ plan, options, onChange }: ImportSummaryProps): ReactElement {
  const { formatQuantity } = useUnits();
  const { properties, additions, updates, unchangedCount, problems } = plan;
  const { shouldUpdate = true, shouldRenumber = false, shouldAllowCovering = false } = options;
  const addedAreaHa = roundAreaHa(sumAreaM2(additions.map(({ record }) => record)));
  const skippedCount = problems.filter(({ outcome }) => outcome === 'skipped').length;
  const switches = (
    [
      { option: 'shouldUpdate', value: shouldUpdate, total: plan.updatableCount },
      { option: 'shouldRenumber', value: shouldRenumber, total: plan.repeatedNumberCount },
      { option: 'shouldAllowCovering', value: shouldAllowCovering, total: plan.coveringCount },
    ] as const
  ).filter(({ total }) => total > 0);

  return (
    <>
      <FigureGrid>
        <FigureTile
          caption={t('exchange:summary.new')}
          value={formatNumber(additions.length)}
          detail={additions.length > 0 ? formatQuantity(addedAreaHa, 'area') : undefined}
        />
        <FigureTile caption={t('exchange:summary.updated')} tone="information" value={formatNumber(updates.length)} />
        <FigureTile caption={t('exchange:summary.unchanged')} tone="neutral" value={formatNumber(unchangedCount)} />
        <FigureTile
          caption={t('exchange:summary.leftOut')}
          tone={skippedCount > 0 ? 'error' : 'neutral'}
          value={formatNumber(skippedCount)}
        />
      </FigureGrid>
      {properties.length > 0 && (
        <ListCard
          icon="forest"
          title={t('exchange:summary.properties', { count: properties.length })}
          subtitle={properties.map(({ record }) => record.name).join(', ')}
        />
      )}
      {switches.length > 0 && (
        <Card tone="information">
          {switches.map(({ option, value, total }) => (
            <SwitchRow
              key={option}
              label={t(`exchange:options.${option}.label`, { total })}
              hint={t(`exchange:options.${option}.hint`)}
              value={value}
              onChange={(isEnabled) => onChange({ [option]: isEnabled })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
