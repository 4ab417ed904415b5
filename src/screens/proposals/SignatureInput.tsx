import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SIGNATURE_SIZE } from '@latvus/domain/records/proposal.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { useLatestCallback } from '../../hooks/useLatestCallback.ts';
import { colors, radii } from '../../theme/theme.ts';
import type { ScreenPoint } from '../../types/mapView.ts';
import { SignatureImage } from './SignatureImage.tsx';

interface SignatureInputProps {
  path: string;
  /** Receives the path commands to append to `path`. */
  onDraw: (commands: string) => void;
}

function formatPoint({ x, y }: ScreenPoint, padWidthDp: number): string {
  const scaleCoordinate = (valueDp: number, maximum: number): number =>
    clampValue(Math.round((valueDp * SIGNATURE_SIZE.width) / padWidthDp), 0, maximum);
  return `${scaleCoordinate(x, SIGNATURE_SIZE.width)} ${scaleCoordinate(y, SIGNATURE_SIZE.height)}`;
}

export function SignatureInput({ path, onDraw }: SignatureInputProps): ReactElement {
  const [widthDp, setWidthDp] = useState<number>(SIGNATURE_SIZE.width);
  const appendCommands = useLatestCallback(onDraw);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        // Activating at once keeps the enclosing ScrollView from taking a vertical stroke.
        .minDistance(0)
        .onBegin((point) => appendCommands(`M${formatPoint(point, widthDp)}L${formatPoint(point, widthDp)}`))
        .onUpdate((point) => appendCommands(`L${formatPoint(point, widthDp)}`)),
    [appendCommands, widthDp],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}
        style={styles.pad}
        testID="signature-input"
      >
        <SignatureImage path={path} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { borderWidth: 1, borderColor: colors.outline, borderRadius: radii.sm, backgroundColor: colors.card },
});
