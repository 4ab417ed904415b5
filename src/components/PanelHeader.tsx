import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n/i18n.ts';
import { colors } from '../theme/theme.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';

export interface PanelHeaderProps {
  title: string;
  subtitle?: string;
  /** The parent unmounts the panel in response. */
  onClose: () => void;
}

export function PanelHeader({ title, subtitle, onClose }: PanelHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleColumn}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      <IconButton icon="close" label={t('common:close')} color={colors.textMuted} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center' }, titleColumn: { flex: 1 } });
