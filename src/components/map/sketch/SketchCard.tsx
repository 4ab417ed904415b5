import type { ReactElement, ReactNode } from 'react';

import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import { calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';

import { usePosition } from '../../../hooks/usePosition.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import { t } from '../../../i18n/i18n.ts';
import { MapResultCard } from '../controls/MapResultCard.tsx';
import { useDiscardConfirmation } from './useDiscardConfirmation.ts';
import type { Sketch } from './useSketch.ts';

function useHint({ area, shape, canUndo }: Sketch): string {
  const { permission } = usePosition();
  if (area) return t('map:sketch.editHint');
  const hint = t(`map:sketch.addHint.${shape}`);
  return permission === 'denied' && !canUndo ? `${hint} ${t('map:sketch.locationHint')}` : hint;
}

interface SketchCardProps {
  sketch: Sketch;
  /** The live area or length is appended. */
  title: string;
  /** Replaces the default hint. The sketch's problem replaces both. */
  message?: string;
  /** Called after Close has discarded the sketch. */
  onExit: () => void;
  /** Close discards without asking. */
  isDisposable?: boolean;
  children?: ReactNode;
}

export function SketchCard({ sketch, title, message, onExit, isDisposable, children }: SketchCardProps): ReactElement {
  const { formatQuantity } = useUnits();
  const confirmDiscard = useDiscardConfirmation(sketch.canUndo && !isDisposable, sketch.clearSketch);
  const hint = useHint(sketch);
  const { displayedGeometry: geometry, problem } = sketch;
  const measurement =
    geometry.type === 'LineString'
      ? geometry.coordinates.length >= 2 && formatQuantity(calculateLengthM(geometry.coordinates), 'length')
      : formatQuantity(calculateAreaHa(geometry), 'area');
  return (
    <MapResultCard
      title={measurement ? `${title} · ${measurement}` : title}
      message={problem ? translateMessage(problem.message) : (message ?? hint)}
      tone={problem ? 'error' : 'amber'}
      onClose={() => confirmDiscard(onExit)}
    >
      {children}
    </MapResultCard>
  );
}
