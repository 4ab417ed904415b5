import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, radii, spacing, tones } from '../../theme/theme.ts';
import { usePhotoUri } from './usePhotoUri.ts';

function PhotoThumbnail({ photoKey, label }: { photoKey: string; label: string }): ReactElement {
  const navigation = useAppNavigation();
  const { uri, statusText } = usePhotoUri(photoKey);
  if (!uri) {
    return (
      <View style={styles.thumbnail}>
        <AppText variant="secondary" style={styles.statusText}>
          {statusText}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('Photo', { uri })}>
      <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />
    </Touchable>
  );
}

interface PhotoGridProps {
  photoKeys: string[];
  onRemove?: (photoKey: string) => unknown;
}

export function PhotoGrid({ photoKeys, onRemove }: PhotoGridProps): ReactElement | null {
  if (photoKeys.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photoKeys.map((photoKey, index) => (
        <View key={photoKey}>
          <PhotoThumbnail photoKey={photoKey} label={t('common:photos.numbered', { number: index + 1 })} />
          {onRemove && (
            <IconButton
              icon="close"
              label={t('common:photos.removeNumbered', { number: index + 1 })}
              color={colors.textInverse}
              onPress={() => onRemove(photoKey)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const THUMBNAIL_SIZE = 104;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: tones.neutral.fill,
  },
  statusText: { textAlign: 'center' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopRightRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
});
