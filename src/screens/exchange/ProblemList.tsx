import { type ReactElement, useMemo } from 'react';

import type { ImportProblem } from '@latvus/domain/imports/planImport.ts';

import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';

function ProblemCard({ rowNumber, compartmentNumber, isSkipped, message }: ImportProblem): ReactElement {
  const tone = isSkipped ? 'error' : 'amber';
  return (
    <ListCard
      testID="import-problem"
      tone={tone}
      title={compartmentNumber ? `Row ${rowNumber} · compartment ${compartmentNumber}` : `Row ${rowNumber}`}
      subtitle={message}
      pills={
        <StatusPill
          tone={tone}
          label={isSkipped ? 'Left out' : 'Still imported'}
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
        <EmptyState icon="check-circle-outline" title="No problems" message="Every row in the file can be imported." />
      }
    />
  );
}
