import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { colors, contentColumn, spacing } from '../../theme/theme.ts';
import { ActionList } from '../actions/ActionList.tsx';
import { HarvestList } from '../harvest/HarvestList.tsx';
import { ProposalList } from '../proposals/ProposalList.tsx';

const SECTION_LISTS = { harvest: HarvestList, actions: ActionList, proposals: ProposalList };
const SECTION_OPTIONS = createChipOptions({ harvest: 'Harvest-ready', actions: 'Actions', proposals: 'Proposals' });

export function WorkScreen(): ReactElement {
  const [section, setSection] = useState<keyof typeof SECTION_LISTS>('harvest');
  const SectionList = SECTION_LISTS[section];
  return (
    <>
      <View style={styles.sectionBar}>
        <View style={styles.sections}>
          <FilterChips label="Work section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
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
