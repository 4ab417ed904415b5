import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { fillPlanPrices, selectRepricedActions } from '../../store/bulk/planPricingThunks.ts';
import type { PlanListProps } from '../../types/planListProps.ts';

/** Fills the missing prices and costs that the price list has, or else opens the list. */
export function MissingPricesButton({ propertyId }: PlanListProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const count = useAppSelector((state) => selectRepricedActions(state, propertyId).length);

  async function fillPrices(): Promise<void> {
    const { changedCount, undoChange } = await dispatch(fillPlanPrices(propertyId));
    showMessage(t('outlook:priced', { count: changedCount }), {
      label: t('common:undo'),
      onPress: () => dispatch(undoChange),
    });
  }

  return (
    <AppButton
      label={t(count > 0 ? 'offers:priceList.fill' : 'navigation:titles.PriceList')}
      variant="secondary"
      icon="tag-multiple-outline"
      onPress={count > 0 ? fillPrices : () => navigation.navigate('PriceList')}
    />
  );
}
