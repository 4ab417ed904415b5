import { type ReactElement, useState } from 'react';

import type { ImportProblem, ProblemGroup } from '@latvus/domain/imports/plan/importProblems.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { CardList } from '../../components/CardList.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { t } from '../../i18n/i18n.ts';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 100;
const MAX_SUBJECT_LENGTH = 60;
const OUTCOME_APPEARANCES = {
  skipped: { tone: 'error', icon: 'close-circle-outline' },
  ignored: { tone: 'amber', icon: 'alert-outline' },
  applied: { tone: 'information', icon: 'information-outline' },
} as const;

function describeRow({ rowNumber, compartmentNumber: number, subject }: ImportProblem): string {
  const row = number
    ? t('exchange:problems.numberedRow', { rowNumber, number })
    : t('exchange:problems.row', { rowNumber });
  return subject ? `${row}: ${subject.slice(0, MAX_SUBJECT_LENGTH)}` : row;
}

function ProblemCard({ outcome, text, problems }: ProblemGroup): ReactElement {
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  const appearance = OUTCOME_APPEARANCES[outcome];
  const pills = (
    <>
      <StatusPill {...appearance} label={t(`exchange:problems.outcomes.${outcome}`)} />
      <StatusPill tone="neutral" label={t('exchange:rowCount', { count: problems.length })} />
    </>
  );
  return (
    <ListCard testID="import-problem" tone={appearance.tone} title={text} pills={pills}>
      <AppText variant="secondary">{problems.slice(0, shownCount).map(describeRow).join('\n')}</AppText>
      {problems.length > shownCount && (
        <AppButton
          label={t('exchange:problems.more')}
          variant="text"
          onPress={() => setShownCount(shownCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}

export function ProblemList({ groups }: { groups: readonly ProblemGroup[] }): ReactElement {
  return (
    <CardList
      data={groups}
      keyExtractor={({ outcome, text }) => outcome + text}
      renderItem={({ item }) => <ProblemCard key={item.text} {...item} />}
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
