import { type ReactElement, useMemo } from 'react';

import type { ImportField } from '@latvus/domain/imports/importPreview.ts';
import type { CompartmentChange, ImportPlan } from '@latvus/domain/imports/plan/importPlan.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatCompartmentField } from '../../utils/formatCompartmentField.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

const SUMMARY_FIELDS = ['areaHa', 'species', 'ageYears', 'meanHeightM', 'volumeM3Ha'] as const;

function ChangeCard({ record, previous, updatedFields }: CompartmentChange): ReactElement {
  const { unitSystem } = useUnits();
  const tone = previous ? 'information' : 'green';

  function describeChange(saved: Compartment, field: ImportField | 'geometry'): string {
    const [before, after] = [saved, record].map(
      (version) =>
        formatCompartmentField(version, field === 'geometry' ? 'areaHa' : field, unitSystem) ??
        t('exchange:changes.empty'),
    );
    const label = field === 'geometry' ? t('exchange:changes.boundary') : t(`compartmentRules:fields.${field}`);
    return `${label}: ${before} → ${after}`;
  }

  return (
    <ListCard
      testID="import-change"
      tone={tone}
      title={t('compartments:title', { number: record.number })}
      subtitle={
        previous
          ? updatedFields.map((field) => describeChange(previous, field)).join('\n')
          : joinDetails(...SUMMARY_FIELDS.map((field) => formatCompartmentField(record, field, unitSystem)))
      }
      pills={<StatusPill tone={tone} label={t(previous ? 'exchange:changes.updated' : 'exchange:changes.new')} />}
    />
  );
}

export function ChangeList({ plan }: { plan: ImportPlan }): ReactElement {
  const changes = useMemo(() => [...plan.updates, ...plan.additions], [plan]);
  return (
    <CardList
      data={changes}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item }) => <ChangeCard {...item} />}
      emptyState={
        <EmptyState
          icon="equal"
          title={t('exchange:changes.emptyTitle')}
          message={t('exchange:changes.emptyMessage')}
        />
      }
    />
  );
}
