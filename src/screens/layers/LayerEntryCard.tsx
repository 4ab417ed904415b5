import type { ReactElement } from 'react';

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
import { formatLayerDate, LAYER_KINDS } from './layerText.ts';
import type { LayerEntry } from './useLayerEntries.ts';

const STATE_PILLS = {
  processing: { label: 'Processing', tone: 'information' },
  ready: { label: 'Ready', tone: 'green' },
  failed: { label: 'Import failed', tone: 'error' },
} as const;

interface LayerEntryCardProps {
  entry: LayerEntry;
  canEdit: boolean;
  onRemoved: () => void;
}

export function LayerEntryCard({ entry, canEdit, onRemoved }: LayerEntryCardProps): ReactElement {
  const { id, kind, name, layer, latestImport } = entry;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useFeedback();
  const pill = STATE_PILLS[latestImport?.state ?? 'ready'];
  const isEditable = canEdit && !layer?.isShared;

  async function removeLayer(): Promise<void> {
    const heightText = kind === 'treeHeight' ? ', and compartments lose the mean heights that come from it' : '';
    const message = `It disappears from the whole team's maps${heightText}.`;
    const request = { title: `Remove ${name}?`, message, confirmLabel: 'Remove layer', isDestructive: true };
    if (layer && !(await requestConfirmation(request))) return;
    await dispatch(deleteLayer(id));
    onRemoved();
    void dispatch(syncImmediately());
  }

  return (
    <ListCard
      testID={`layer:${name}`}
      icon={LAYER_KINDS[kind].icon}
      tone={pill.tone}
      title={name}
      subtitle={joinDetails(
        LAYER_KINDS[kind].label,
        layer?.acquiredAt && formatLayerDate(layer.acquiredAt),
        layer?.attribution,
      )}
      pills={
        <>
          <StatusPill {...pill} />
          {layer?.isShared && <StatusPill label="For all teams" tone="neutral" icon="lock-outline" />}
        </>
      }
    >
      {(latestImport || isEditable) && (
        <>
          {latestImport?.state === 'processing' && (
            <ProgressRow
              label={`Making tiles, ${latestImport.progressPct}%`}
              fraction={latestImport.progressPct / 100}
            />
          )}
          {latestImport?.state === 'failed' && (
            <InlineMessage
              tone="error"
              message={`${latestImport.errorMessage}${layer ? ' The current version stays in use.' : ''}`}
            />
          )}
          {isEditable && (
            <ButtonRow>
              <AppButton
                label="Replace"
                accessibilityLabel={`Replace ${name}`}
                variant="secondary"
                onPress={() => navigation.navigate('LayerEditor', { replaced: { id, kind, name } })}
              />
              <AppButton
                label="Remove"
                accessibilityLabel={`Remove ${name}`}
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
