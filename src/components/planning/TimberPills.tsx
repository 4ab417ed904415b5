import type { ReactElement } from 'react';

import { listOpenNotifications, listOpenRecommendations } from '@latvus/domain/timber/composition.ts';
import { isCutting } from '@latvus/domain/timber/cuttingHistory.ts';
import type { StandingTimber } from '@latvus/domain/timber/standingTimber.ts';

import { t } from '../../i18n/i18n.ts';
import { formatRecommendation } from '../../utils/formatCompartmentField.ts';
import { StatusPill } from '../StatusPill.tsx';

/** What the source file says about cutting the compartment. */
export function TimberPills({ timber }: { timber: StandingTimber }): ReactElement {
  const recommendation = listOpenRecommendations(timber).find(isCutting);
  const notification = listOpenNotifications(timber).at(0);
  const { cuttingRestriction } = timber.compartment;
  return (
    <>
      {recommendation && (
        <StatusPill
          label={t('compartments:harvest.recommended', { cutting: formatRecommendation(recommendation).toLowerCase() })}
          tone="information"
        />
      )}
      {notification && (
        <StatusPill
          label={t('compartments:harvest.notified', { cutting: t(`records:actionTypes.${notification.type}`) })}
          tone="warning"
          icon="alert-outline"
        />
      )}
      {cuttingRestriction && (
        <StatusPill
          label={t(`compartmentRules:cuttingRestrictions.${cuttingRestriction}`)}
          tone="warning"
          icon="shield-outline"
        />
      )}
    </>
  );
}
