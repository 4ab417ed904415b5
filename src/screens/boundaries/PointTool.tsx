import { type ReactElement, useMemo, useState } from 'react';

import { describeOutdatedChange, findBoundaryProblem } from '@latvus/domain/compartments/boundaryProblem.ts';
import { findCompartmentAt } from '@latvus/domain/compartments/findCompartmentAt.ts';
import { getDisplayNumber } from '@latvus/domain/compartments/numbering.ts';
import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import type { AreaFeature } from '@latvus/domain/geometry/features.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { cleanEditedBoundary } from '@latvus/domain/geometry/repairBoundary.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import { EditableShape } from '../../components/map/sketch/EditableShape.tsx';
import { SketchToolbar } from '../../components/map/sketch/SketchToolbar.tsx';
import { useDiscardConfirmation } from '../../components/map/sketch/useDiscardConfirmation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useMapPress } from '../../hooks/map/useMap.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { saveBoundaryChanges } from '../../store/compartments/boundaryThunks.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { mapColors } from '../../theme/theme.ts';
import { createFeatureCollection } from '../../utils/map/geoJson.ts';
import { BoundaryToolCard } from './BoundaryToolCard.tsx';
import type { BoundaryToolProps } from './boundaryToolProps.ts';
import { TrimButton } from './TrimButton.tsx';
import { usePointEditor } from './usePointEditor.ts';

export function PointTool({
  compartment,
  compartments,
  onChangeTool,
  onSelectCompartment,
  onExit,
}: BoundaryToolProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const { formatQuantity } = useUnits();
  const [isLinked, setIsLinked] = useState(true);
  const editor = usePointEditor(compartment, compartments, isLinked);
  const { changes, displayedValue, notice, conflictingCompartment } = editor;
  const number = getDisplayNumber(compartment, compartments);
  const conflict = conflictingCompartment && {
    message: describeOutdatedChange(conflictingCompartment, compartments),
    positions: [],
  };
  const hasChanges = changes.length > 0;
  const confirmDiscard = useDiscardConfirmation(hasChanges, editor.clearChanges);
  const getGeometry = (features: readonly AreaFeature[]): AreaGeometry =>
    (features.find(({ id }) => id === compartment.id) ?? compartment).geometry;
  const neighbours = useMemo(
    () =>
      createFeatureCollection(
        displayedValue.filter(({ id }) => id !== compartment.id).map(({ geometry }) => ({ geometry })),
      ),
    [displayedValue, compartment.id],
  );
  const neighbourCount = neighbours.features.length;
  const sentences = [
    notice && t(`map:points.${notice}`),
    neighbourCount > 0 && t('map:points.neighbourCount', { count: neighbourCount }),
  ];

  useMapPress((position) => {
    const tappedCompartment = findCompartmentAt(compartments, position);
    if (editor.selectedHandle) editor.pressHandle(editor.selectedHandle);
    else if (tappedCompartment && !hasChanges) onSelectCompartment(tappedCompartment.id);
  });

  async function saveChanges(): Promise<void> {
    const cleanedChanges = changes.map((change) => ({ ...change, geometry: cleanEditedBoundary(change.geometry) }));
    const problem = findBoundaryProblem(compartments, cleanedChanges);
    if (problem) return editor.setProblem(problem);
    await dispatch(saveBoundaryChanges(compartment.propertyId, cleanedChanges));
    await editor.clearChanges();
    showMessage(t('map:points.saved', { number }));
  }

  return (
    <>
      <GeometryLayer
        id="changed-neighbours"
        data={neighbours}
        color={mapColors.selection}
        casingColor={mapColors.darkCasing}
        fillOpacity={0}
        isDashed
      />
      <EditableShape editor={editor} geometry={getGeometry(changes)} displayedGeometry={getGeometry(displayedValue)} />
      <BoundaryToolCard
        compartmentId={compartment.id}
        tool="points"
        title={t('map:points.title', {
          number,
          area: formatQuantity(calculateAreaHa(getGeometry(displayedValue)), 'area'),
        })}
        message={sentences.filter(Boolean).join(' ') || t('map:points.hint')}
        problem={conflict ?? editor.problem}
        onChangeTool={(tool) => confirmDiscard(() => onChangeTool(tool))}
        onClose={() => confirmDiscard(onExit)}
        option={
          <ToolButton
            icon={isLinked ? 'link-variant' : 'link-variant-off'}
            label={isLinked ? t('map:points.linked') : t('map:points.unlinked')}
            onPress={() => setIsLinked(!isLinked)}
          />
        }
      >
        {conflict && (
          <AppButton label={t('map:points.restart')} variant="secondary" icon="restart" onPress={editor.clearChanges} />
        )}
        <TrimButton editor={editor} trimValue={editor.trimValue} />
      </BoundaryToolCard>
      <SketchToolbar sketch={editor}>
        <ToolButton
          isPrimary
          icon="check"
          label={t('common:save')}
          isDisabled={!hasChanges || conflict !== undefined}
          onPress={saveChanges}
        />
      </SketchToolbar>
    </>
  );
}
