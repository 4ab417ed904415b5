import { type ComponentProps, type ReactElement, useState } from 'react';

import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import { type ActionScope, getActionGround } from '@latvus/domain/timber/actionGround.ts';
import { calculateGroundVolumeM3 } from '@latvus/domain/timber/standingTimber.ts';

import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { SelectionModal } from '../../components/SelectionModal.tsx';
import { useCompartments } from '../../hooks/useCompartments.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { toggleItem } from '../../utils/toggleItem.ts';
import { CompartmentSearchList } from '../compartments/CompartmentSearchList.tsx';
import { useCompartmentTable } from '../compartments/useCompartmentTable.ts';
import { formatCompartmentTotals } from '../harvest/harvestText.ts';
import { t } from '../../i18n/i18n.ts';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';

interface CompartmentsFieldProps {
  propertyId: string;
  scope: ActionScope;
  errorMessage: string | undefined;
  onChange: (compartmentIds: string[]) => void;
}

function CompartmentPicker(props: Omit<ComponentProps<typeof CompartmentSearchList>, 'table'>): ReactElement {
  return <CompartmentSearchList {...props} table={useCompartmentTable(props.propertyId)} />;
}

export function CompartmentsField({ propertyId, scope, errorMessage, onChange }: CompartmentsFieldProps): ReactElement {
  const getDisplayNumber = useDisplayNumber();
  const units = useUnits();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getTimber = useTimberLookup(propertyId);
  const { compartmentIds } = scope;
  const compartments = useCompartments(compartmentIds);
  const parts = getActionGround(scope, compartments).map((ground) => ({
    areaM2: ground.areaM2,
    volumeM3: calculateGroundVolumeM3(getTimber(ground.compartment), ground),
  }));
  const existingIds = compartments.map(({ id }) => id);
  const hasSelection = compartments.length > 0;
  const closePicker = (): void => setIsPickerOpen(false);
  return (
    <FieldFrame label={t('actions:editor.compartments')} errorMessage={errorMessage}>
      <ListCard
        title={
          hasSelection
            ? formatCompartmentNumbers(compartments.map(getDisplayNumber))
            : t('actions:editor.chooseCompartments')
        }
        subtitle={
          hasSelection
            ? t('actions:editor.standingTotals', { totals: formatCompartmentTotals(parts, units) })
            : undefined
        }
        icon="vector-polygon"
        onPress={() => setIsPickerOpen(true)}
        testID="action-compartments"
      />
      {isPickerOpen && (
        <SelectionModal
          title={t('actions:editor.chooseCompartments')}
          selectedCount={compartments.length}
          confirmLabel={t('common:done')}
          onConfirm={closePicker}
          onClose={closePicker}
        >
          <CompartmentPicker
            propertyId={propertyId}
            selectedIds={new Set(compartmentIds)}
            onPress={({ id }) => onChange(toggleItem(existingIds, id))}
          />
        </SelectionModal>
      )}
    </FieldFrame>
  );
}
