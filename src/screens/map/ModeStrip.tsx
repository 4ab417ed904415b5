import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapToolbar } from '../../components/map/controls/MapToolbar.tsx';
import { ToolButton } from '../../components/map/controls/ToolButton.tsx';
import type { MapMode } from '../../navigation/params/propertyParams.ts';
import { colors } from '../../theme/theme.ts';
import { listModes } from './mapModes.ts';

interface ModeStripProps {
  activeMode: MapMode | undefined;
  /** Pressing the active mode passes undefined. */
  onChange: (mode: MapMode | undefined) => void;
}

export function ModeStrip({ activeMode, onChange }: ModeStripProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.strip, { paddingBottom: bottom }]} testID="mode-strip">
      <MapToolbar>
        {listModes('strip').map(({ mode, label, icon }) => (
          <ToolButton
            key={mode}
            icon={icon}
            label={label}
            isActive={mode === activeMode}
            onPress={() => onChange(mode === activeMode ? undefined : mode)}
          />
        ))}
      </MapToolbar>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { backgroundColor: colors.card } });
