import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { compartmentColoringPreference, featureVisibilityPreference } from '../../store/core/preferences.ts';
import { spacing } from '../../theme/theme.ts';

const COLORING_OPTIONS = createChipOptions({ none: 'None', species: 'Species', age: 'Age', volume: 'Volume' });

export function FeatureLayersCard(): ReactElement {
  const [visibility, setVisibility] = useStoredValue(featureVisibilityPreference);
  const [coloring, setColoring] = useStoredValue(compartmentColoringPreference);
  const bindSwitch = (name: keyof typeof visibility): { value: boolean; onChange: (value: boolean) => void } => ({
    value: visibility[name],
    onChange: (value) => setVisibility({ ...visibility, [name]: value }),
  });
  return (
    <Card style={styles.card}>
      <SwitchRow label="Compartments" icon="vector-polygon" {...bindSwitch('compartments')} />
      {visibility.compartments && (
        <>
          <AppText variant="secondary">Colour by</AppText>
          <FilterChips
            isWrapped
            label="Colour compartments by"
            options={COLORING_OPTIONS}
            value={coloring}
            onChange={setColoring}
          />
        </>
      )}
      <SwitchRow label="Damage" icon="alert-outline" {...bindSwitch('damage')} />
      <SwitchRow label="Actions" icon="axe" {...bindSwitch('actions')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.xs } });
