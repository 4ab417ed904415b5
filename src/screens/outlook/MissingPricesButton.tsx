import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useBulkChange } from '../../hooks/useBulkChange.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { fillPlanPrices, selectRepricedActions } from '../../store/bulk/planPricingThunks.ts';
import type { PlanListProps } from '../../types/planListProps.ts';

/** Fills the missing prices and costs that the price list has, or else opens the list. */
export function MissingPricesButton({ propertyId }: PlanListProps): ReactElement {
  const navigation = useAppNavigation();
  const runBulkChange = useBulkChange();
  const count = useAppSelector((state) => selectRepricedActions(state, propertyId).length);

  return (
    <AppButton
      label={t(count > 0 ? 'offers:priceList.fill' : 'navigation:titles.PriceList')}
      variant="secondary"
      icon="tag-multiple-outline"
      onPress={() =>
        count > 0 ? runBulkChange(fillPlanPrices(propertyId), 'priced') : navigation.navigate('PriceList')
      }
    />
  );
}
