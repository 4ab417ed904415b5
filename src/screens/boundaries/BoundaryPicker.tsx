import type { ReactElement } from 'react';

import { findCompartmentAt } from '@latvus/domain/compartments/findCompartmentAt.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { useMapPress } from '../../hooks/map/useMap.ts';
import { t } from '../../i18n/i18n.ts';

interface BoundaryPickerProps {
  property: Property;
  compartments: readonly Compartment[];
  /** Receives the id of a compartment or of the property. */
  onSelect: (recordId: string) => void;
  onExit: () => void;
}

export function BoundaryPicker({ property, compartments, onSelect, onExit }: BoundaryPickerProps): ReactElement {
  useMapPress((position) => {
    const compartment = findCompartmentAt(compartments, position);
    if (compartment) onSelect(compartment.id);
  });
  return (
    <MapResultCard
      title={t('map:picker.title')}
      message={compartments.length > 0 ? t('map:picker.hint') : t('map:picker.empty')}
      tone="amber"
      onClose={onExit}
    >
      <AppButton
        variant="secondary"
        icon="vector-polygon"
        label={property.boundary ? t('map:propertyBoundary.edit') : t('map:propertyBoundary.draw')}
        onPress={() => onSelect(property.id)}
      />
    </MapResultCard>
  );
}
