import type { ReactElement } from 'react';

import { HeaderAction } from '../../components/HeaderAction.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { deleteDraftProposal } from '../../store/planning/proposalThunks.ts';

export function DeleteDraftAction({ proposalId }: { proposalId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestChoice } = useFeedback();

  async function deleteDraft(): Promise<void> {
    const choice = await requestChoice({
      title: t('proposals:draft.deleteTitle'),
      message: t('proposals:draft.deleteMessage'),
      choices: [
        { value: 'withActions', label: t('proposals:draft.deleteWithActions'), isDestructive: true },
        { value: 'draftOnly', label: t('proposals:draft.deleteOnly'), isDestructive: true },
      ],
    });
    if (choice === null) return;
    await dispatch(deleteDraftProposal(proposalId, choice));
    navigation.goBack();
  }

  return <HeaderAction label={t('proposals:draft.delete')} onPress={deleteDraft} />;
}
