import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getDefaultCompletionDate } from '@latvus/domain/actions/completion.ts';
import { hasTimber, resolvePricing } from '@latvus/domain/pricing/assortments.ts';
import { isActionOpen } from '@latvus/domain/records/actionStatus.ts';
import { isProposalActive } from '@latvus/domain/proposals/proposalLines.ts';
import { calculateActionValue } from '@latvus/domain/proposals/totals.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { setActionCompartments } from '@latvus/domain/actions/actionCoverage.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { DeletionNotice } from '../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { FieldFrame } from '../../components/forms/FieldFrame.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { HeaderAction } from '../../components/HeaderAction.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.ts';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectProposals } from '../../store/planning/planSelectors.ts';
import { ProposalCard } from '../../components/planning/ProposalCard.tsx';
import { useCreateProposal } from '../../hooks/useCreateProposal.ts';
import { type ActionFields, createActionFormSchema, createActionFormValues, applyFormScope } from './actionForm.ts';
import { ActionFormFields } from './ActionFormFields.tsx';
import { selectFormPrefill } from './formPrefill.ts';
import { pickUntouchedTotals } from './pricingForm.ts';
import { useSaveAction } from '../../hooks/useSaveAction.ts';
import { t } from '../../i18n/i18n.ts';
import { useOpenMap } from '../../hooks/useAppNavigation.ts';
import { useClock } from '../../hooks/useClock.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';

interface ActionEditorProps {
  action: Action;
  isNew: boolean;
  /** A proposal is already being assembled, so the editor does not offer to create one. */
  isForProposal: boolean;
  draftKey: string;
  onClose: () => void;
}

export function ActionEditor({ action, isNew, isForProposal, draftKey, onClose }: ActionEditorProps): ReactElement {
  const { unitSystem, formatMoney } = useUnits();
  const { showMessage } = useFeedback();
  const { proposeActions } = useCreateProposal();
  const openMap = useOpenMap();
  const saveAction = useSaveAction();
  const deleteRecord = useDeleteRecord();
  const proposal = useAppSelector((state) =>
    selectProposals(state, action.propertyId).find(
      (candidate) => isProposalActive(candidate) && candidate.actionIds.includes(action.id),
    ),
  );
  const store = useAppStore();
  const clock = useClock();
  const records = useAppSelector((state) => selectPlanRecords(state, action.propertyId));
  const schema = createActionFormSchema(unitSystem, clock);
  const { form, draft, applyChanges } = useDraftForm({
    schema,
    recordValues: createActionFormValues(action, unitSystem),
    changeId: action.changeId,
    quantityByField: { volumeM3: 'volume', pricePerM3: 'pricePerVolume' },
    draftKey,
    draftTitle: isNew ? t('actions:list.create') : t(`records:actionTypes.${action.type}`),
  });
  const validFields = schema.safeParse(useWatch({ control: form.control })).data;
  useEditingHint('action', isNew ? null : action.id);

  function applyFields(parsedFields: ActionFields): Action {
    const prefill = selectFormPrefill(store.getState(), action, form.getValues());
    const fields = { ...parsedFields, ...pickUntouchedTotals(form.getValues(), prefill, unitSystem) };
    // A new action takes every field, because its prefill may have changed since a restored draft was begun.
    const edited = isNew ? { ...action, ...fields } : applyChanges(action, fields);
    const { area } = setActionCompartments(action, edited.compartmentIds, records.compartments);
    const defaultDate = getDefaultCompletionDate(edited.plannedYear, isNew, clock.now());
    return {
      ...edited,
      ...resolvePricing(edited, isNew ? undefined : action),
      area,
      completedAt: edited.completedAt ?? defaultDate?.toISOString() ?? null,
    };
  }

  const validAction = validFields && applyFields(validFields);

  async function submitFields(fields: ActionFields): Promise<void> {
    const edited = applyFields(fields);
    if (!(await saveAction(edited))) return;
    await draft.clearDraft();
    onClose();
    if (isForProposal) return;
    const canPropose = !proposal && isActionOpen(edited);
    showMessage(
      t('actions:editor.saved'),
      canPropose ? { label: t('proposals:create'), onPress: () => proposeActions([edited]) } : undefined,
    );
  }

  async function submitAndOpenMap(fields: ActionFields): Promise<void> {
    if (!(await saveAction(applyFields(fields)))) return;
    await draft.clearDraft();
    openMap({ propertyId: action.propertyId, mode: 'actionArea', recordId: action.id });
  }

  async function deleteAction(): Promise<void> {
    if (!(await deleteRecord({ entity: 'action', record: action }, t('actions:editor.deletedLabel')))) return;
    onClose();
    await draft.clearDraft();
  }

  return (
    <Screen
      footer={
        <>
          {(!validAction || hasTimber(validAction)) && (
            <DetailRow
              label={t('actions:value')}
              value={validAction ? formatMoney(calculateActionValue(validAction)) : '–'}
            />
          )}
          {validAction && validAction.cost > 0 && (
            <DetailRow label={t('pricing:fields.cost')} value={formatMoney(validAction.cost)} />
          )}
          <SubmitButton form={form} label={t('common:save')} onSubmit={submitFields} />
        </>
      }
    >
      {action.deleted && <DeletionNotice />}
      <DraftNotice draft={draft} />
      <EditingHint recordId={action.id} />
      <ActionFormFields
        form={form}
        action={action}
        editedAction={validAction ?? applyFormScope({ ...action, volumeM3: 0 }, form.getValues(), records.compartments)}
        records={records}
        proposalStatus={proposal?.status}
      />
      <AppButton
        label={t('field:area.open')}
        variant="text"
        icon="vector-polygon"
        onPress={() => form.handleSubmit(submitAndOpenMap)()}
      />
      {proposal && (
        <FieldFrame
          label={t('actions:editor.proposal')}
          hint={proposal.status === 'draft' ? undefined : t('actions:editor.sentProposalHint')}
        >
          <ProposalCard proposal={proposal} />
        </FieldFrame>
      )}
      {!isNew && <HeaderAction label={t('actions:editor.delete')} onPress={deleteAction} />}
    </Screen>
  );
}
