import type { ReactElement } from 'react';

import { LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
import { translateServerMessage } from '@latvus/domain/i18n/messages.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { ProgressRow } from '../../components/ProgressRow.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { deleteLayer } from '../../store/layers/layerThunks.ts';
import { syncImmediately } from '../../store/records/syncThunks.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { LAYER_KIND_VIEWS } from './layerKindViews.ts';
import { formatLayerDate } from './layerText.ts';
import type { LayerEntry } from './useLayerEntries.ts';
import { t } from '../../i18n/i18n.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { LayerQuestionForm } from './LayerQuestionForm.tsx';

const STATE_TONES = { processing: 'information', ready: 'green', failed: 'error', waiting: 'amber' } as const;

interface LayerEntryCardProps {
  entry: LayerEntry;
  /** The imports that ask the same question as this one. */
  similarIds: string[];
  canEdit: boolean;
  onChanged: () => void;
}

export function LayerEntryCard({ entry, similarIds, canEdit, onChanged }: LayerEntryCardProps): ReactElement {
  const { id, kind, name, layer, latestImport } = entry;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const question = latestImport?.question;
  const state = question ? 'waiting' : (latestImport?.state ?? 'ready');
  const pill = { label: t(`layers:list.states.${state}`), tone: STATE_TONES[state] };
  const errorText = translateServerMessage(latestImport?.errorDetail, latestImport?.errorMessage ?? '');
  const isEditable = canEdit && !layer?.isShared;

  async function removeLayer(): Promise<void> {
    const message = t(LAYER_KINDS[kind].hasHeights ? 'layers:list.heightRemovalEffect' : 'layers:list.removalEffect');
    const request = {
      title: t('layers:list.removalTitle', { name }),
      message,
      confirmLabel: t('layers:list.removeLayer'),
      isDestructive: true,
    };
    if (layer && !(await requestConfirmation(request))) return;
    await dispatch(deleteLayer(id));
    onChanged();
    void dispatch(syncImmediately());
  }

  return (
    <ListCard
      testID={`layer:${name}`}
      icon={LAYER_KIND_VIEWS[kind].icon}
      tone={pill.tone}
      title={name}
      subtitle={joinDetails(
        layer?.terrain ? t('layers:list.scanKind') : t(`layers:kinds.${kind}`),
        layer?.acquiredAt && formatLayerDate(layer.acquiredAt),
        layer?.attribution,
      )}
      trailing={
        isEditable &&
        layer &&
        state !== 'processing' && (
          <IconButton
            icon="pencil-outline"
            label={t('layers:list.editNamed', { name })}
            onPress={() => navigation.navigate('LayerDetails', { layerId: id, kind })}
          />
        )
      }
      pills={
        <>
          <StatusPill {...pill} />
          {layer?.isShared && <StatusPill label={t('layers:forAllTeams')} tone="neutral" icon="lock-outline" />}
        </>
      }
    >
      {(latestImport || isEditable) && (
        <>
          {latestImport?.state === 'processing' && (
            <ProgressRow
              label={t('layers:list.tiling', { progressPct: latestImport.progressPct })}
              fraction={latestImport.progressPct / 100}
            />
          )}
          {latestImport?.state === 'failed' && (
            <InlineMessage
              tone={pill.tone}
              message={layer ? t('layers:list.failedReplacement', { errorText }) : errorText}
            />
          )}
          {isEditable && question && (
            <LayerQuestionForm
              key={`${id} ${errorText}`}
              layerId={id}
              question={question}
              similarIds={similarIds}
              onAnswered={onChanged}
            />
          )}
          {isEditable && (
            <ButtonRow>
              <AppButton
                label={t('layers:list.replace')}
                accessibilityLabel={t('layers:list.replaceNamed', { name })}
                variant="secondary"
                onPress={() => navigation.navigate('LayerEditor', { replaced: { id, kind, name } })}
              />
              <AppButton
                label={t('common:remove')}
                accessibilityLabel={t('layers:list.removeNamed', { name })}
                variant="destructive"
                onPress={removeLayer}
              />
            </ButtonRow>
          )}
        </>
      )}
    </ListCard>
  );
}
