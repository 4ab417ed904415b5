import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { colors } from '../../theme/theme.ts';

const MAX_SCALE = 6;

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const { scale: previousScale, x, y } = view.get();
    const scale = clamp(previousScale * scaleChange, 1, MAX_SCALE);
    view.set(scale === 1 ? { scale, x: 0, y: 0 } : { scale, x, y });
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { scale, x, y } = view.get();
    if (scale > 1) view.set({ scale, x: x + changeX / scale, y: y + changeY / scale });
  });
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ scale }, { translateX: x }, { translateY: y }] };
  });
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View style={styles.screen}>
        <Animated.Image
          source={{ uri: route.params.uri }}
          aria-label={t('navigation:titles.Photo')}
          resizeMode="contain"
          style={[styles.image, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.text },
  image: { flex: 1 },
});
