import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasSinglePrice, hasTimber } from '@latvus/domain/pricing/assortments.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import { calculateActionValue } from '@latvus/domain/proposals/totals.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { AppText } from '../../components/AppText.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { usePressHandler } from '../../hooks/usePressHandler.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { updateProposal } from '../../store/planning/proposalThunks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { spacing } from '../../theme/theme.ts';
import { formatLineName } from '../../utils/formatActionSummary.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { ACTION_STATUS_TONES, ACTION_TYPE_ICONS } from '../../components/planning/actionAppearance.ts';
import { CuttingTypeSwitch } from './CuttingTypeSwitch.tsx';
import { LineDetails } from './LineDetails.tsx';
import type { DraftInputs, EditableLine } from './useDraftInputs.ts';
import { t } from '../../i18n/i18n.ts';

interface ProposalLineCardProps {
  proposal: Proposal;
  line: EditableLine;
  inputs: DraftInputs;
}

export function ProposalLineCard({ proposal, line, inputs }: ProposalLineCardProps): ReactElement {
  const { actionId } = line;
  const units = useUnits();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const action = useAppSelector((state) => selectRecord(state, 'action', actionId));
  const status = action?.status;
  const { handlePress: openAction } = usePressHandler(async () => {
    await inputs.commitInputs();
    navigation.navigate('ActionEditor', { propertyId: proposal.propertyId, actionId });
  });
  const isDraft = proposal.status === 'draft';
  const tone = status ? ACTION_STATUS_TONES[status] : 'neutral';
  // One field would replace the prices of the assortments, so those are edited in the action.
  const hasPriceInput = isDraft && hasTimber(line) && hasSinglePrice(line);
  const currency = proposal.currency ?? units.currency;
  const value = formatMoney(calculateActionValue(line), currency);

  async function removeLine(): Promise<void> {
    await dispatch(
      updateProposal(proposal.id, ({ actionIds }) => ({ actionIds: actionIds.filter((id) => id !== actionId) })),
    );
    const restoreLine = updateProposal(proposal.id, ({ actionIds }) => ({ actionIds: [...actionIds, actionId] }));
    showMessage(t('proposals:line.removed'), { label: t('common:undo'), onPress: () => dispatch(restoreLine) });
  }

  return (
    <ListCard
      title={formatCompartmentNumbers(line.compartmentNumbers)}
      subtitle={joinDetails(
        formatLineName(line),
        String(line.plannedYear),
        hasTimber(line) && units.formatQuantity(line.volumeM3, 'volume'),
      )}
      icon={ACTION_TYPE_ICONS[line.type]}
      tone={tone}
      pills={
        !(isDraft && status === 'proposed') && (
          <StatusPill
            label={status ? t(`records:actionStatuses.${status}`) : t('proposals:line.actionDeleted')}
            tone={tone}
          />
        )
      }
      onPress={status && openAction}
      trailing={isDraft && <IconButton icon="close" label={t('proposals:line.remove')} onPress={removeLine} />}
      testID="proposal-line"
    >
      {isDraft && action && <CuttingTypeSwitch action={action} inputs={inputs} />}
      <LineDetails line={line} currency={currency} isValueHidden={hasPriceInput} />
      {hasPriceInput && (
        <FieldRow>
          <LabeledInput
            // A recycled row must not pass its focus on to another action's price.
            key={actionId}
            label={t('actions:priceWithUnit', { unit: units.getUnitLabel('pricePerVolume') })}
            unit={currency}
            inputMode="decimal"
            value={line.priceText}
            errorMessage={line.priceError}
            onChangeText={(text) => inputs.setPriceText([line], text)}
            onBlur={inputs.handleBlur}
          />
          <View accessible style={styles.value}>
            <AppText variant="label">{t('actions:value')}</AppText>
            <AppText variant="heading">{value}</AppText>
          </View>
        </FieldRow>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ value: { alignItems: 'flex-end', gap: spacing.md } });
