import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isStatusAdvance } from '@latvus/domain/proposals/proposalTransitions.ts';
import { PROPOSAL_STATUSES, type ProposalStatus } from '@latvus/domain/records/proposal.ts';

import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.ts';
import { usePressHandler } from '../../hooks/usePressHandler.ts';
import { colors, radii, sizes, spacing, tones } from '../../theme/theme.ts';
import { PROPOSAL_APPEARANCE } from '../../components/planning/proposalAppearance.ts';
import { t } from '../../i18n/i18n.ts';

interface StatusButtonsProps {
  currentStatus: ProposalStatus;
  onChange: (status: Exclude<ProposalStatus, 'draft'>) => Promise<void>;
}

function StatusButton({
  status,
  currentStatus,
  onChange,
}: StatusButtonsProps & { status: ProposalStatus }): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isCurrent = status === currentStatus;
  const isReachable = status !== 'draft' && isStatusAdvance({ status: currentStatus }, { status });
  const { handlePress } = usePressHandler(() => isReachable && onChange(status));
  const { tone, icon } = PROPOSAL_APPEARANCE[status];
  const label = t(`records:proposalStatuses.${status}`);
  const color = isCurrent ? colors.textInverse : colors.text;
  return (
    <Touchable
      aria-label={isCurrent ? t('proposals:status.current', { label }) : label}
      disabled={!isCurrent && !isReachable}
      onPress={handlePress}
      style={[
        styles.button,
        isTextLarge && styles.halfWidth,
        isCurrent && { borderColor: tones[tone].text, backgroundColor: tones[tone].text },
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function StatusButtons(props: StatusButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {PROPOSAL_STATUSES.map((status) => (
        <StatusButton key={status} status={status} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: sizes.mapControl,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  halfWidth: { minWidth: '45%' },
});
