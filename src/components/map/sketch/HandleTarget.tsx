import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes } from '../../../theme/theme.ts';
import type { ScreenPoint } from '../../../types/mapView.ts';

const MIN_DRAG_DISTANCE_DP = 6;

export interface HandleCallbacks {
  onTouchStart: (point: ScreenPoint) => void;
  onDrag: (translation: ScreenPoint) => void;
  /** `isCompleted` is false for a tap and for a drag that the system cancelled. */
  onTouchEnd: (translation: ScreenPoint, isCompleted: boolean) => void;
}

interface HandleTargetProps extends HandleCallbacks, ScreenPoint {
  /** Set on the UI thread to the finger's movement since the touch began. */
  translation: SharedValue<ScreenPoint>;
}

/** The invisible touch target over a handle. The map draws the handle itself, so that it never lags a pan. */
export const HandleTarget = memo(function HandleTarget({
  x,
  y,
  translation,
  onTouchStart,
  onDrag,
  onTouchEnd,
}: HandleTargetProps): ReactElement {
  const left = x - sizes.touchTarget / 2;
  const top = y - sizes.touchTarget / 2;
  // The event's own translation omits the movement before the gesture activates.
  const touchOrigin = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const gesture = useMemo(() => {
    const measureTranslation = (event: { absoluteX: number; absoluteY: number }): ScreenPoint => {
      'worklet';
      return { x: event.absoluteX - touchOrigin.get().x, y: event.absoluteY - touchOrigin.get().y };
    };
    return Gesture.Pan()
      .maxPointers(1)
      .minDistance(MIN_DRAG_DISTANCE_DP)
      .onBegin((event) => {
        touchOrigin.set({ x: event.absoluteX, y: event.absoluteY });
        scheduleOnRN(onTouchStart, { x: left + event.x, y: top + event.y });
      })
      .onUpdate((event) => {
        translation.set(measureTranslation(event));
        scheduleOnRN(onDrag, measureTranslation(event));
      })
      .onFinalize((event, isCompleted) => {
        scheduleOnRN(onTouchEnd, measureTranslation(event), isCompleted);
      });
  }, [left, top, touchOrigin, translation, onTouchStart, onDrag, onTouchEnd]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.target, { left, top }]} testID="vertex-handle" />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
  },
});
