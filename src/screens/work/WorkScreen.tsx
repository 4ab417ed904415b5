import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { colors, contentColumn, spacing } from '../../theme/theme.ts';
import { ActionList } from '../actions/ActionList.tsx';
import { HarvestList } from '../harvest/HarvestList.tsx';
import { OutlookView } from '../outlook/OutlookView.tsx';
import { ProposalList } from '../proposals/ProposalList.tsx';
import { t } from '../../i18n/i18n.ts';

const SECTION_LISTS = { harvest: HarvestList, actions: ActionList, proposals: ProposalList, outlook: OutlookView };

export function WorkScreen(): ReactElement {
  const [section, setSection] = useState<keyof typeof SECTION_LISTS>('harvest');
  const SectionList = SECTION_LISTS[section];
  const sectionOptions = createChipOptions({
    harvest: t('compartments:harvest.ready'),
    actions: t('actions:title'),
    proposals: t('proposals:title'),
    outlook: t('outlook:tenYears'),
  });
  return (
    <>
      <View style={styles.sectionBar}>
        <View style={styles.sections}>
          <FilterChips
            label={t('actions:workSection')}
            options={sectionOptions}
            value={section}
            onChange={setSection}
          />
        </View>
      </View>
      <SectionList />
    </>
  );
}

const styles = StyleSheet.create({
  sectionBar: { borderBottomWidth: 1, borderBottomColor: colors.separator, backgroundColor: colors.card },
  sections: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, ...contentColumn },
});
