import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EDITABLE_ENTITIES, type EditableEntity } from '@latvus/domain/records/entities.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { compartmentColoringPreference, featureVisibilityPreference } from '../../store/core/preferences.ts';
import { spacing } from '../../theme/theme.ts';
import { t } from '../../i18n/i18n.ts';
import { COMPARTMENT_COLORINGS } from '../../utils/map/compartmentColors.ts';
import { getEntityView } from '../entities/entityViews.tsx';
import { useVisibleEntities } from '../entities/useVisibleEntities.ts';

function ColoringChips(): ReactElement {
  const [coloring, setColoring] = useStoredValue(compartmentColoringPreference);
  return (
    <>
      <AppText variant="secondary">{t('layers:features.colorBy')}</AppText>
      <FilterChips
        isWrapped
        label={t('layers:features.colorCompartmentsBy')}
        options={COMPARTMENT_COLORINGS.map((value) => ({ value, label: t(`layers:features.colorings.${value}`) }))}
        value={coloring}
        onChange={setColoring}
      />
    </>
  );
}

function EntityLayerSwitch({ entity }: { entity: EditableEntity }): ReactElement | null {
  const [visibility, setVisibility] = useStoredValue(featureVisibilityPreference);
  const isVisible = useVisibleEntities().includes(entity);
  const { icon, layer } = getEntityView(entity);
  if (!layer) return null;
  return (
    <>
      <SwitchRow
        label={layer.getLabel()}
        icon={icon}
        value={isVisible}
        onChange={(value) => setVisibility({ ...visibility, [layer.visibilityKey]: value })}
      />
      {entity === 'compartment' && isVisible && <ColoringChips />}
    </>
  );
}

export function FeatureLayersCard(): ReactElement {
  return (
    <Card style={styles.card}>
      {EDITABLE_ENTITIES.map((entity) => (
        <EntityLayerSwitch key={entity} entity={entity} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.xs } });
