import type { ReactElement } from 'react';

import type { Proposal } from '@latvus/domain/records/proposal.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';

export function WorkOrderButton({ proposal: { propertyId, actionIds } }: { proposal: Proposal }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AppButton
      label={t('field:order.title')}
      variant="secondary"
      icon="clipboard-text-outline"
      onPress={() => navigation.navigate('WorkOrder', { propertyId, actionIds })}
    />
  );
}
