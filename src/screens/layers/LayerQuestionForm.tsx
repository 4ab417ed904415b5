import { type ReactElement, useState } from 'react';

import { COORDINATE_SYSTEMS } from '@latvus/domain/geometry/coordinateSystems.ts';
import { HEIGHT_UNITS } from '@latvus/domain/layers/heightUnits.ts';
import { layerAnswersSchema, type LayerQuestion, ZERO_MEANINGS } from '@latvus/domain/layers/layerQuestions.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { type ChipOption, FilterChips } from '../../components/FilterChips.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { answerLayerQuestion } from '../../store/layers/layerThunks.ts';
import { t } from '../../i18n/i18n.ts';

const OPTIONS_BY_FIELD: Record<LayerQuestion['field'], () => ChipOption<string>[]> = {
  heightUnit: () => HEIGHT_UNITS.map((value) => ({ value, label: t(`layers:question.units.${value}`) })),
  zeroMeaning: () => ZERO_MEANINGS.map((value) => ({ value, label: t(`layers:question.zeroMeanings.${value}`) })),
  surface: () => [{ value: 'canopy', label: t('layers:question.canopy') }],
  crs: () => COORDINATE_SYSTEMS.map(([code, label]) => ({ value: `EPSG:${code}`, label })),
};

interface LayerQuestionFormProps {
  layerId: string;
  question: LayerQuestion;
  /** The imports that ask the same, this one included. */
  similarIds: string[];
  onAnswered: () => void;
}

export function LayerQuestionForm({
  layerId,
  question: { field, suggestion },
  similarIds,
  onAnswered,
}: LayerQuestionFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const [answer, setAnswer] = useState(suggestion ?? '');
  const [isForAll, setIsForAll] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitAnswer(): Promise<void> {
    const { data: answers, error } = layerAnswersSchema.safeParse({ [field]: answer });
    setErrorMessage(error?.issues[0].message);
    if (answers) await dispatch(answerLayerQuestion(isForAll ? similarIds : [layerId], answers)).finally(onAnswered);
  }

  return (
    <>
      <FilterChips
        isWrapped
        label={t('layers:question.answer')}
        options={OPTIONS_BY_FIELD[field]()}
        value={answer}
        onChange={setAnswer}
      />
      {field === 'crs' && (
        <LabeledInput
          label={t('layers:question.epsgCode')}
          inputMode="numeric"
          value={answer.replace('EPSG:', '')}
          errorMessage={errorMessage}
          onChangeText={(code) => setAnswer(`EPSG:${code.replace(/\D/g, '')}`)}
        />
      )}
      {similarIds.length > 1 && (
        <SwitchRow
          label={t('layers:question.forAll', { fileCount: similarIds.length })}
          value={isForAll}
          onChange={setIsForAll}
        />
      )}
      <AppButton label={t('layers:question.continue')} isDisabled={answer === ''} onPress={submitAnswer} />
    </>
  );
}
