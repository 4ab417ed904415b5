import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, spacing } from '../theme/theme.ts';
import { FreezeWhileHidden } from './FreezeWhileHidden.tsx';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'extraData' | 'getItemType'
> {
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function CardList<Item>({ header, emptyState, ...listProps }: CardListProps<Item>): ReactElement {
  return (
    // In a hidden screen every row measures 0 dp, so FlashList would mount all of them.
    <FreezeWhileHidden style={styles.list}>
      <FlashList
        {...listProps}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={emptyState}
        // A keyboard can then scroll a list whose rows have no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        // The default keeps the first visible row in position, which hides rows that are added or sorted above it.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </FreezeWhileHidden>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, ...contentColumn },
  content: { padding: spacing.md },
  header: { gap: spacing.sm, marginBottom: spacing.sm },
  separator: { height: spacing.sm },
});
