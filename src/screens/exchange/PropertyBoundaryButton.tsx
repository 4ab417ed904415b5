import type { ReactElement } from 'react';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import {
  createOutline,
  filterSelected,
  type SourceArea,
  type StandSelection,
} from '@latvus/domain/imports/rows/standSelection.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { saveImport } from '../../store/exchange/importHistory.ts';
import { useUndoImport } from './useUndoImport.ts';

/** An estate has a few parcels. Joining hundreds of stands would block the screen for many seconds. */
const MAX_AREA_COUNT = 50;

interface PropertyBoundaryButtonProps {
  property: Property;
  fileName: string;
  areas: readonly SourceArea[];
  selection: StandSelection;
}

export function PropertyBoundaryButton({
  property,
  fileName,
  areas,
  selection,
}: PropertyBoundaryButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const { showMessage } = useFeedback();
  const undoImport = useUndoImport(property.id);
  const selectedAreas = filterSelected(areas, selection);
  if (selectedAreas.length === 0 || selectedAreas.length > MAX_AREA_COUNT) return null;

  async function saveBoundary(): Promise<void> {
    const boundary = createOutline(selectedAreas);
    await dispatch(
      saveImport(property.id, fileName, [
        { entity: 'property', record: { ...property, boundary }, previous: property },
      ]),
    );
    openMap({ propertyId: property.id, focusBounds: calculateBounds(boundary) });
    showMessage(t('exchange:boundary.saved'), { label: t('common:undo'), onPress: undoImport });
  }

  return (
    <AppButton label={t('exchange:boundary.use')} icon="vector-square" variant="secondary" onPress={saveBoundary} />
  );
}
