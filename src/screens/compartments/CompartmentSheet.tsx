import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { RepeatedNumbersNotice } from '../../components/planning/RepeatedNumbersNotice.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectActions } from '../../store/planning/planSelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { ActionCard } from '../../components/planning/ActionCard.tsx';
import { ProposeButton } from '../../components/planning/ProposeButton.tsx';
import { BoundaryDraftNotice } from './BoundaryDraftNotice.tsx';
import { PhotoGrid } from '../photos/PhotoGrid.tsx';
import { PlotSection } from '../plots/PlotSection.tsx';
import { CompartmentDetails } from './CompartmentDetails.tsx';
import { t } from '../../i18n/i18n.ts';
import { selectHarvestCandidate } from '../../store/planning/timberSelectors.ts';
import { CompartmentSheetActions } from './CompartmentSheetActions.tsx';
import { CompartmentStatus } from './CompartmentStatus.tsx';
import { DamageSection } from '../damage/CompartmentDamage.tsx';

interface CompartmentSheetProps {
  compartmentId: string;
  onClose: () => void;
}

export function CompartmentSheet({ compartmentId, onClose }: CompartmentSheetProps): ReactElement | null {
  const getDisplayNumber = useDisplayNumber();
  const compartment = useAppSelector((state) => selectRecord(state, 'compartment', compartmentId));
  const actions = useAppSelector((state) => selectActions(state, compartment?.propertyId));
  const candidate = useAppSelector((state) => compartment && selectHarvestCandidate(state, compartment));
  if (!compartment) return null;

  const { propertyId } = compartment;
  const linkedActions = actions
    .filter(({ compartmentIds }) => compartmentIds.includes(compartmentId))
    .sort((first, second) => second.plannedYear - first.plannedYear);

  return (
    <Sheet title={t('compartments:title', { number: getDisplayNumber(compartment) })} onClose={onClose}>
      <EditingHint recordId={compartmentId} />
      <CompartmentStatus compartment={compartment} candidate={candidate} />
      <ProposeButton compartment={compartment} isReady={candidate?.availability === 'ready'} />
      <CompartmentSheetActions compartment={compartment} />
      <RepeatedNumbersNotice propertyId={propertyId} compartmentIds={[compartmentId]} />
      <BoundaryDraftNotice compartment={compartment} />
      <PlotSection compartment={compartment} />
      <CompartmentDetails compartment={compartment} />
      <PhotoGrid photoKeys={compartment.photoKeys} />
      <DamageSection compartment={compartment} />
      <SectionTitle>{t('actions:title')}</SectionTitle>
      {linkedActions.map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
      {linkedActions.length === 0 && <AppText variant="secondary">{t('compartments:sheet.noActions')}</AppText>}
    </Sheet>
  );
}
