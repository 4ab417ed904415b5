import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectActions } from '../../store/planning/planSelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { ActionCard } from '../../components/planning/ActionCard.tsx';
import { useCreateProposal } from '../../hooks/useCreateProposal.ts';
import { CompartmentDetails } from './CompartmentDetails.tsx';
import { t } from '../../i18n/i18n.ts';
import { selectHarvestCandidate } from '../../store/planning/timberSelectors.ts';
import { CompartmentStatus } from './CompartmentStatus.tsx';

interface CompartmentSheetProps {
  compartmentId: string;
  onClose: () => void;
}

export function CompartmentSheet({ compartmentId, onClose }: CompartmentSheetProps): ReactElement | null {
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const { proposeHarvest } = useCreateProposal();
  const compartment = useAppSelector((state) => selectRecord(state, 'compartment', compartmentId));
  const actions = useAppSelector((state) => selectActions(state, compartment?.propertyId));
  const candidate = useAppSelector((state) => compartment && selectHarvestCandidate(state, compartment));
  if (!compartment) return null;

  const { propertyId } = compartment;
  const linkedActions = actions
    .filter(({ compartmentIds }) => compartmentIds.includes(compartmentId))
    .sort((first, second) => second.plannedYear - first.plannedYear);

  return (
    <Sheet title={t('compartments:title', { number: compartment.number })} onClose={onClose}>
      <EditingHint recordId={compartmentId} />
      <CompartmentStatus compartment={compartment} candidate={candidate} />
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
      <CompartmentDetails compartment={compartment} />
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
