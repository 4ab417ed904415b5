import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findCompartmentAt } from '@latvus/domain/compartments/findCompartmentAt.ts';
import { getDisplayNumber } from '@latvus/domain/compartments/numbering.ts';
import { isAccuracyPoor } from '@latvus/domain/tracks/locationFix.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { MapFontScale } from '../../components/map/MapFontScale.tsx';
import { usePosition } from '../../hooks/usePosition.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { radii, shadows, spacing } from '../../theme/theme.ts';
import { MAP_PADDING } from './mapPadding.ts';

interface CurrentCompartmentButtonProps {
  propertyId: string;
  onPress: (compartmentId: string) => void;
}

/** Names the compartment that the user stands in. */
export function CurrentCompartmentButton({ propertyId, onPress }: CurrentCompartmentButtonProps): ReactElement | null {
  const { fix } = usePosition();
  const compartments = useAppSelector((state) => selectPropertyRecords(state, 'compartment', propertyId));
  const compartment = fix && findCompartmentAt(compartments, fix.position);
  if (!compartment) return null;
  const number = getDisplayNumber(compartment, compartments);
  return (
    <MapFontScale>
      <AppButton
        label={t(isAccuracyPoor(fix.accuracyM) ? 'map:probableCompartment' : 'map:currentCompartment', { number })}
        variant="secondary"
        icon="map-marker-account-outline"
        style={styles.button}
        onPress={() => onPress(compartment.id)}
      />
    </MapFontScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    margin: spacing.sm,
    marginRight: MAP_PADDING.right,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    ...shadows.medium,
  },
});
