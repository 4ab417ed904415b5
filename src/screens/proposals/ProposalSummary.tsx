import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { calculateBalance } from '@latvus/domain/pricing/money.ts';
import { formatProposalReference } from '@latvus/domain/proposals/proposalText.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { AppText } from '../../components/AppText.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { usePropertyName } from '../../hooks/usePropertyName.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectProposalParties } from '../../store/planning/planSelectors.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { t } from '../../i18n/i18n.ts';
import { listBalanceRows } from '../../utils/proposalTexts.ts';
import { DetailRows } from './DetailRows.tsx';

export function ProposalSummary({ proposal }: { proposal: Proposal }): ReactElement {
  const { formatQuantity } = useUnits();
  const propertyName = usePropertyName(proposal.propertyId);
  const { ownerName, currency } = useAppSelector((state) => selectProposalParties(state, proposal), shallowEqual);
  return (
    <>
      <View>
        <AppText variant="title">{propertyName}</AppText>
        <AppText variant="secondary">
          {joinDetails(
            ownerName,
            t('proposals:reference', { reference: formatProposalReference(proposal) }),
            formatDate(proposal.sentAt ?? proposal.createdAt),
          )}
        </AppText>
      </View>
      <FigureGrid>
        <FigureTile caption={t('proposals:totalVolume')} value={formatQuantity(proposal.totalVolumeM3, 'volume')} />
        <FigureTile
          caption={t('proposals:totalValue')}
          value={formatMoney(proposal.totalValue, currency)}
          tone="amber"
        />
      </FigureGrid>
      <DetailRows rows={listBalanceRows(calculateBalance(proposal), currency)} />
    </>
  );
}
