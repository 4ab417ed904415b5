import { createSelector } from '@reduxjs/toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.tsx';
import { MaxFontScaleContext } from '../../components/AppText.tsx';
import { createChipOptions } from '../../components/FilterChips.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { SectionTabs } from '../../components/SectionTabs.tsx';
import { useMaxBarFontScale } from '../../hooks/useMaxBarFontScale.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import type { RootState } from '../../store/core/storeTypes.ts';
import { selectProposals } from '../../store/planning/planSelectors.ts';
import { selectPlanningTimeMs } from '../../store/planning/timberSelectors.ts';
import { getProposalGroup } from '../../utils/offerDeadlines.ts';
import { contentColumn, spacing } from '../../theme/theme.ts';
import { ActionList } from '../actions/ActionList.tsx';
import { HarvestList } from '../harvest/HarvestList.tsx';
import { OutlookView } from '../outlook/OutlookView.tsx';
import { ProposalList } from '../proposals/ProposalList.tsx';
import { t } from '../../i18n/i18n.ts';

const SECTION_LISTS = { harvest: HarvestList, actions: ActionList, proposals: ProposalList, outlook: OutlookView };

const selectExpiringCount = createSelector(
  [(state: RootState) => selectProposals(state, undefined), selectPlanningTimeMs],
  (proposals, timeMs) =>
    proposals.filter((proposal) => getProposalGroup(proposal, new Date(timeMs)) === 'expiring').length,
);

export function WorkScreen(): ReactElement {
  const [section, setSection] = useState<keyof typeof SECTION_LISTS>('harvest');
  const expiringCount = useAppSelector(selectExpiringCount);
  const maxFontScale = useMaxBarFontScale();
  const SectionList = SECTION_LISTS[section];
  const sectionOptions = createChipOptions({
    harvest: t('compartments:harvest.ready'),
    actions: t('actions:title'),
    proposals: t('proposals:title'),
    outlook: t('outlook:tenYears'),
  });
  return (
    <>
      <SectionTabs label={t('actions:workSection')} options={sectionOptions} value={section} onChange={setSection} />
      {expiringCount > 0 && section !== 'proposals' && (
        <View style={styles.notice}>
          <MaxFontScaleContext value={maxFontScale}>
            <InlineMessage
              tone="warning"
              icon="clock-outline"
              message={t('proposals:list.expiringCount', { count: expiringCount })}
            >
              <AppButton label={t('proposals:list.show')} variant="text" onPress={() => setSection('proposals')} />
            </InlineMessage>
          </MaxFontScaleContext>
        </View>
      )}
      <SectionList />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, ...contentColumn },
});
