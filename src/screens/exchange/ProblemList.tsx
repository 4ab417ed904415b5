import { type ReactElement, useMemo } from 'react';

import { translateMessage } from '@latvus/domain/i18n/messages.ts';
import type { ImportProblem } from '@latvus/domain/imports/planImport.ts';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { t } from '../../i18n/i18n.ts';

function ProblemCard({ rowNumber, compartmentNumber, isSkipped, messages }: ImportProblem): ReactElement {
  const tone = isSkipped ? 'error' : 'amber';
  return (
    <ListCard
      testID="import-problem"
      tone={tone}
      title={
        compartmentNumber
          ? t('exchange:problems.numberedRow', { rowNumber, number: compartmentNumber })
          : t('exchange:problems.row', { rowNumber })
      }
      subtitle={messages.map(translateMessage).join(' ')}
      pills={
        <StatusPill
          tone={tone}
          label={isSkipped ? t('exchange:summary.leftOut') : t('exchange:problems.stillImported')}
          icon={isSkipped ? 'close-circle-outline' : 'alert-outline'}
        />
      }
    />
  );
}

/** Rows that are left out come first. */
export function ProblemList({ problems }: { problems: readonly ImportProblem[] }): ReactElement {
  const sortedProblems = useMemo(
    () => [true, false].flatMap((isSkipped) => problems.filter((problem) => problem.isSkipped === isSkipped)),
    [problems],
  );
  return (
    <CardList
      data={sortedProblems}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => <ProblemCard {...item} />}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title={t('exchange:problems.emptyTitle')}
          message={t('exchange:problems.emptyMessage')}
        />
      }
    />
  );
}
