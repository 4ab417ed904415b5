import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import { ListCard } from '../ListCard.tsx';

export function PriceListCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard
      icon="tag-multiple-outline"
      tone="amber"
      title={t('navigation:titles.PriceList')}
      subtitle={t('offers:priceList.summary')}
      onPress={() => navigation.navigate('PriceList')}
    />
  );
}
