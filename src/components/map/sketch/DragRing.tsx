import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { mapColors, radii } from '../../../theme/theme.ts';
import type { ScreenPoint } from '../../../types/mapView.ts';

const DIAMETER_DP = 76;

/** A ring that shows around the finger. It follows on the UI thread, however long the map takes to redraw the shape. */
export function DragRing({
  origin,
  translation,
}: {
  origin: ScreenPoint;
  translation: SharedValue<ScreenPoint>;
}): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }],
  }));
  return (
    <View style={[styles.origin, { left: origin.x - DIAMETER_DP / 2, top: origin.y - DIAMETER_DP / 2 }]}>
      <Animated.View style={[styles.ring, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', pointerEvents: 'none' },
  ring: {
    width: DIAMETER_DP,
    height: DIAMETER_DP,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.darkCasing,
    boxShadow: `0 0 0 2px ${mapColors.casing}`,
  },
});
