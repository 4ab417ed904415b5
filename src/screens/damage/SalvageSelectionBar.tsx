import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { t } from '../../i18n/i18n.ts';
import { useOpenSalvage } from './useOpenSalvage.ts';

interface SalvageSelectionBarProps {
  propertyId: string;
  selectableIds: string[];
  selectedIds: string[];
  /** Null ends the selection. */
  onChange: (selectedIds: string[] | null) => void;
}

export function SalvageSelectionBar({
  propertyId,
  selectableIds,
  selectedIds,
  onChange,
}: SalvageSelectionBarProps): ReactElement {
  const openSalvage = useOpenSalvage(propertyId);
  const damageIds = selectableIds.filter((id) => selectedIds.includes(id));

  function createAction(): void {
    openSalvage(damageIds);
    onChange(null);
  }

  return (
    <>
      <AppText variant="label">{t('common:selectedCount', { count: damageIds.length })}</AppText>
      <ButtonRow>
        <AppButton label={t('common:cancel')} variant="text" onPress={() => onChange(null)} />
        <AppButton label={t('damage:salvage.selectAll')} variant="secondary" onPress={() => onChange(selectableIds)} />
        <AppButton label={t('damage:createSalvage')} isDisabled={damageIds.length === 0} onPress={createAction} />
      </ButtonRow>
    </>
  );
}
