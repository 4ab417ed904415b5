import type { ReactElement } from 'react';

import { doAttributesPredateFelling } from '@latvus/domain/compartments/fellingHistory.ts';
import { assessHarvest } from '@latvus/domain/harvest/harvestCandidates.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useCurrentYear } from '../../hooks/useClock.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectActions, selectFellingHistory } from '../../store/planning/planSelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { ActionCard } from '../../components/planning/ActionCard.tsx';
import { HarvestPill, ProtectedPill } from '../../components/planning/HarvestPill.tsx';
import { useCreateProposal } from '../../hooks/useCreateProposal.ts';
import { CompartmentDetails } from './CompartmentDetails.tsx';
import { t } from '../../i18n/i18n.ts';

interface CompartmentSheetProps {
  compartmentId: string;
  onClose: () => void;
}

export function CompartmentSheet({ compartmentId, onClose }: CompartmentSheetProps): ReactElement | null {
  const currentYear = useCurrentYear();
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const { proposeHarvest } = useCreateProposal();
  const compartment = useAppSelector((state) => selectRecord(state, 'compartment', compartmentId));
  const actions = useAppSelector((state) => selectActions(state, compartment?.propertyId));
  const getHistory = useAppSelector((state) => selectFellingHistory(state, compartment?.propertyId));
  if (!compartment) return null;

  const { propertyId } = compartment;
  const { felledAt } = getHistory(compartmentId);
  const candidate = assessHarvest(compartment, getHistory, currentYear);
  const linkedActions = actions
    .filter(({ compartmentIds }) => compartmentIds.includes(compartmentId))
    .sort((first, second) => second.plannedYear - first.plannedYear);

  return (
    <Sheet title={t('compartments:title', { number: compartment.number })} onClose={onClose}>
      <EditingHint recordId={compartmentId} />
      {candidate ? <HarvestPill candidate={candidate} /> : compartment.isProtected && <ProtectedPill />}
      {Boolean(compartment.volumeM3Ha) && doAttributesPredateFelling(compartment, felledAt) && (
        <InlineMessage tone="amber" message={t('compartments:sheet.outdated')} />
      )}
      <ButtonRow>
        {candidate?.availability === 'ready' && (
          <AppButton label={t('proposals:create')} icon="file-sign" onPress={() => proposeHarvest([compartment])} />
        )}
        <AppButton
          label={t('compartments:sheet.editDetails')}
          variant="secondary"
          icon="pencil-outline"
          onPress={() => navigation.navigate('CompartmentEditor', { propertyId, compartmentId })}
        />
      </ButtonRow>
      <CompartmentDetails compartment={compartment} felledAt={felledAt} />
      <SectionTitle>{t('actions:title')}</SectionTitle>
      {linkedActions.map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
      {linkedActions.length === 0 && <AppText variant="secondary">{t('compartments:sheet.noActions')}</AppText>}
      <ButtonRow>
        <AppButton
          label={t('compartments:sheet.addAction')}
          variant="secondary"
          icon="plus"
          onPress={() => navigation.navigate('ActionEditor', { propertyId, compartmentIds: [compartmentId] })}
        />
        <AppButton
          label={t('compartments:sheet.reshape')}
          variant="secondary"
          icon="vector-square-edit"
          onPress={() => openMap({ propertyId, mode: 'editBoundary', recordId: compartmentId })}
        />
      </ButtonRow>
    </Sheet>
  );
}
