import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { mapColors } from '../../../theme/theme.ts';

const SIZE_DP = 36;
const OUTLINE = 'M18 3v9M18 24v9M3 18h9M24 18h9M18 18h0.01';

/** Marks the map's centre, where "Add point" places a vertex. The cards that follow it stay below it. */
export const Crosshair = memo(function Crosshair(): ReactElement {
  return (
    <>
      <View style={styles.clearance} />
      <View style={styles.overlay} aria-hidden>
        <Svg width={SIZE_DP} height={SIZE_DP}>
          <Path d={OUTLINE} stroke={mapColors.casing} strokeWidth={5} strokeLinecap="round" />
          <Path d={OUTLINE} stroke={mapColors.darkCasing} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  clearance: { height: '50%', marginBottom: SIZE_DP / 2, pointerEvents: 'none' },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
