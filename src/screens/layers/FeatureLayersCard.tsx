import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { compartmentColoringPreference, featureVisibilityPreference } from '../../store/core/preferences.ts';
import { spacing } from '../../theme/theme.ts';
import { t } from '../../i18n/i18n.ts';

const COLORINGS = ['none', 'species', 'age', 'volume'] as const;

export function FeatureLayersCard(): ReactElement {
  const [visibility, setVisibility] = useStoredValue(featureVisibilityPreference);
  const [coloring, setColoring] = useStoredValue(compartmentColoringPreference);
  const bindSwitch = (name: keyof typeof visibility): { value: boolean; onChange: (value: boolean) => void } => ({
    value: visibility[name],
    onChange: (value) => setVisibility({ ...visibility, [name]: value }),
  });
  return (
    <Card style={styles.card}>
      <SwitchRow label={t('layers:features.compartments')} icon="vector-polygon" {...bindSwitch('compartments')} />
      {visibility.compartments && (
        <>
          <AppText variant="secondary">{t('layers:features.colorBy')}</AppText>
          <FilterChips
            isWrapped
            label={t('layers:features.colorCompartmentsBy')}
            options={COLORINGS.map((value) => ({ value, label: t(`layers:features.colorings.${value}`) }))}
            value={coloring}
            onChange={setColoring}
          />
        </>
      )}
      <SwitchRow label={t('layers:features.damage')} icon="alert-outline" {...bindSwitch('damage')} />
      <SwitchRow label={t('layers:features.actions')} icon="axe" {...bindSwitch('actions')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.xs } });
