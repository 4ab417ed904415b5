import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SIGNATURE_SIZE } from '@latvus/domain/records/proposal.ts';

import { colors } from '../../theme/theme.ts';
import { t } from '../../i18n/i18n.ts';

const { width, height } = SIGNATURE_SIZE;

export function SignatureImage({ path }: { path: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={t('proposals:signature.image')} style={styles.image}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={`M${width * 0.05} ${height * 0.75}H${width * 0.95}`} stroke={colors.outline} />
        <Path d={path} fill="none" stroke={colors.text} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ image: { aspectRatio: width / height, pointerEvents: 'none' } });
