import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { t } from '../../i18n/i18n.ts';
import { colors, radii, spacing } from '../../theme/theme.ts';
import { COUNTED_SPECIES, type CountedSpecies } from './plotForm.ts';

interface StemCounterProps {
  counts: Record<CountedSpecies, number>;
  onCount: (species: CountedSpecies, step: 1 | -1) => void;
}

/** The buttons keep their size and position whatever is counted, so that they can be pressed without looking. */
export function StemCounter({ counts, onCount }: StemCounterProps): ReactElement {
  const [history, setHistory] = useState<readonly CountedSpecies[]>([]);
  const [lastSpecies, ...earlierSpecies] = history.filter((species) => counts[species] > 0);

  function countStem(species: CountedSpecies): void {
    setHistory((previous) => [species, ...previous]);
    onCount(species, 1);
  }

  function undoCount(): void {
    setHistory(earlierSpecies);
    onCount(lastSpecies, -1);
  }

  return (
    <View style={styles.grid}>
      {COUNTED_SPECIES.map((species) => (
        <Touchable
          key={species}
          aria-label={t('field:plot.speciesCount', {
            species: t(`records:species.${species}`),
            count: counts[species],
          })}
          onPress={() => countStem(species)}
          style={[styles.button, counts[species] > 0 && styles.countedButton]}
        >
          <View style={styles.textColumn}>
            <AppText variant="heading" maxFontSizeMultiplier={1.5}>
              {t(`records:species.${species}`)}
            </AppText>
            <AppText variant="title" color={colors.green} maxFontSizeMultiplier={1.25} style={styles.count}>
              {formatNumber(counts[species])}
            </AppText>
          </View>
          <Icon name="plus-circle" size={36} color={colors.green} />
        </Touchable>
      ))}
      <AppButton
        label={t('field:plot.undoCount')}
        variant="secondary"
        icon="undo"
        isDisabled={!lastSpecies}
        onPress={undoCount}
        style={styles.undoButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.green,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  countedButton: { backgroundColor: colors.tint },
  textColumn: { flex: 1 },
  count: { fontSize: 36, lineHeight: 44 },
  undoButton: { flexBasis: '100%' },
});
