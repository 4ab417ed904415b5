import type { ReactElement } from 'react';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import { getPointDraftKey, getSplitDraftKey } from '../../store/compartments/draftKeys.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectDraft } from '../../store/records/drafts.ts';

export function BoundaryDraftNotice({
  compartment: { id, propertyId },
}: {
  compartment: Compartment;
}): ReactElement | null {
  const openMap = useOpenMap();
  const hasDraft = useAppSelector((state) =>
    [getPointDraftKey(id), getSplitDraftKey(id)].some((key) => selectDraft(state, key)),
  );
  if (!hasDraft) return null;
  return (
    <InlineMessage tone="information" icon="history" message={t('map:points.draftNotice')}>
      <AppButton
        label={t('map:points.continue')}
        variant="text"
        onPress={() => openMap({ propertyId, mode: 'editBoundary', recordId: id })}
      />
    </InlineMessage>
  );
}
