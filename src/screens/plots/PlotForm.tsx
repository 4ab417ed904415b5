import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { computePlotVolumes } from '@latvus/domain/plots/plotValues.ts';
import { PLOT_METHODS, type SamplePlot } from '@latvus/domain/records/samplePlot.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { FoldedSection } from '../../components/FoldedSection.tsx';
import { ChoiceField } from '../../components/forms/ChoiceField.tsx';
import { DeletionNotice } from '../../components/forms/DeletionNotice.tsx';
import { DraftNotice } from '../../components/forms/DraftNotice.tsx';
import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useDraftForm } from '../../hooks/forms/useDraftForm.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useEditingHint } from '../../hooks/useEditingHint.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { saveSamplePlot } from '../../store/plots/plotThunks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { PhotoField } from '../photos/PhotoField.tsx';
import { RemovalAction } from '../placement/RemovalAction.tsx';
import { MedianTreeFields } from './MedianTreeFields.tsx';
import {
  COUNTED_SPECIES,
  type CountedSpecies,
  createPlotFormSchema,
  createPlotFormValues,
  PLOT_QUANTITIES,
  type PlotFields,
} from './plotForm.ts';
import { PlotPosition } from './PlotPosition.tsx';
import { describePlotResult } from './plotText.ts';
import { StemCounter } from './StemCounter.tsx';
import { getPlotDraftKey } from './useOpenNewPlot.ts';

export function PlotForm({ plot, isNew }: { plot: SamplePlot; isNew: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const units = useUnits();
  const { showMessage, requestConfirmation } = useFeedback();
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const compartment = useAppSelector((state) => selectRecord(state, 'compartment', plot.compartmentId ?? ''));
  const schema = createPlotFormSchema(plot, units.unitSystem);
  const recordValues = createPlotFormValues(plot, units.unitSystem);
  const { form, draft, applyChanges } = useDraftForm({
    schema,
    recordValues,
    changeId: plot.changeId,
    quantityByField: PLOT_QUANTITIES,
    draftKey: getPlotDraftKey(plot.id),
    draftTitle: t('field:plot.title'),
  });
  const { control } = form;
  const [method, counts, factor, radius] = useWatch({
    control,
    name: ['method', 'counts', 'relascopeFactor', 'radiusM'],
  });
  useEditingHint('samplePlot', isNew ? null : plot.id);

  const getDisplayNumber = useDisplayNumber();
  const title = compartment
    ? t('field:plot.titleIn', { number: getDisplayNumber(compartment) })
    : t('field:plot.title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  function changeCount(species: CountedSpecies, step: number): void {
    const currentCounts = form.getValues('counts');
    form.setValue('counts', { ...currentCounts, [species]: Math.max(0, currentCounts[species] + step) });
  }

  function confirmEmptyPlot(): Promise<boolean> {
    return requestConfirmation({
      title: t('field:plot.emptyTitle'),
      message: t('field:plot.emptyMessage'),
      confirmLabel: t('field:plot.saveEmpty'),
    });
  }

  async function savePlot({ strata }: PlotFields): Promise<void> {
    if (strata.length === 0 && !(await confirmEmptyPlot())) return;
    // Several inputs make up `strata`, so the user's changes are applied to the current version's inputs.
    const { changeId, ...values } = applyChanges({ ...recordValues, changeId: plot.changeId }, form.getValues());
    const record = { ...plot, ...schema.parse(isNew ? form.getValues() : values), changeId, deleted: false };
    await dispatch(saveSamplePlot(record, isNew));
    await draft.clearDraft();
    navigation.goBack();
    showMessage(t('field:plot.saved', { result: describePlotResult(computePlotVolumes(record, compartment), units) }));
  }

  return (
    <Screen
      footer={<SubmitButton form={form} label={t('common:save')} isDisabled={isStoringPhotos} onSubmit={savePlot} />}
    >
      <RemovalAction
        target={{ entity: 'samplePlot', record: plot }}
        recordLabel={t('field:plot.recordLabel')}
        isNew={isNew}
        onRemoved={draft.clearDraft}
      />
      {plot.deleted && <DeletionNotice />}
      <DraftNotice draft={draft} />
      <ChoiceField
        control={control}
        name="method"
        label={t('field:plot.method')}
        options={PLOT_METHODS.map((value) => ({
          value,
          label: t(`field:plot.methods.${value}`, { factor, radius: `${radius} ${units.getUnitLabel('length')}` }),
        }))}
      />
      <StemCounter counts={counts} onCount={changeCount} />
      <EditingHint recordId={plot.id} />
      {COUNTED_SPECIES.filter((species) => counts[species] > 0).map((species) => (
        <MedianTreeFields
          key={species}
          control={control}
          species={species}
          onRemoveStem={() => changeCount(species, -1)}
        />
      ))}
      {method === 'relascope' ? (
        <NumberField
          key={method}
          control={control}
          name="relascopeFactor"
          label={t('fieldRules:fields.relascopeFactor')}
          unit={units.getUnitLabel('basalArea')}
        />
      ) : (
        <NumberField
          key={method}
          control={control}
          name="radiusM"
          label={t('fieldRules:fields.radius')}
          unit={units.getUnitLabel('length')}
        />
      )}
      {isNew && compartment && <PlotPosition form={form} compartment={compartment} />}
      <FoldedSection title={t('field:plot.noteAndPhotos')} isInitiallyOpen={draft.isRestored || !isNew}>
        <PhotoField form={form} draft={draft} onBusyChange={setIsStoringPhotos} />
        <TextField control={control} name="note" label={t('common:note')} multiline />
      </FoldedSection>
    </Screen>
  );
}
