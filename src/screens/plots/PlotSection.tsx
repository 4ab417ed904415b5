import { type ReactElement, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { isSurveyApplied, partitionPlots, type PlotSurvey, summarizePlots } from '@latvus/domain/plots/plotSurvey.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { getStandingCompartment } from '@latvus/domain/timber/composition.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { Card } from '../../components/Card.tsx';
import { FoldedSection } from '../../components/FoldedSection.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { StatusPill } from '../../components/StatusPill.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFeedback } from '../../hooks/useFeedback.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectTimberLookup } from '../../store/planning/timberSelectors.ts';
import { saveSurvey, selectCompartmentPlots } from '../../store/plots/plotThunks.ts';
import { selectPropertyRecords } from '../../store/records/recordSelectors.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { describePlotResult } from './plotText.ts';
import { SurveyTable } from './SurveyTable.tsx';

/** The mean of a compartment's plots. It is folded away with the plots once it has been used or superseded. */
export function PlotSection({ compartment }: { compartment: Compartment }): ReactElement | null {
  const { id, propertyId } = compartment;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const units = useUnits();
  const { showMessage } = useFeedback();
  const plots = useAppSelector((state) => selectCompartmentPlots(state, compartment), shallowEqual);
  const actions = useAppSelector((state) => selectPropertyRecords(state, 'action', propertyId));
  const getTimber = useAppSelector((state) => selectTimberLookup(state, propertyId));
  const { latest, earlier } = useMemo(
    () =>
      partitionPlots(
        plots,
        actions.filter(({ compartmentIds }) => compartmentIds.includes(id)),
      ),
    [plots, actions, id],
  );
  const survey = useMemo(() => (latest.length > 0 ? summarizePlots(latest) : null), [latest]);
  if (!survey) return null;

  async function applySurvey(appliedSurvey: PlotSurvey): Promise<void> {
    const undoSurvey = await dispatch(saveSurvey(compartment, appliedSurvey));
    showMessage(t('field:survey.applied'), { label: t('common:undo'), onPress: () => dispatch(undoSurvey) });
  }

  const isApplied = isSurveyApplied(compartment, survey);
  const isPending = !isApplied && survey.measuredAt >= (compartment.volumeEnteredAt ?? '');
  const surveyCard = (
    <Card tone={isPending ? 'amber' : 'green'} testID="survey">
      <SurveyTable survey={survey} standing={getStandingCompartment(getTimber(compartment))}>
        {!isApplied && (
          <AppButton
            label={t('field:survey.apply')}
            variant="secondary"
            icon="check"
            onPress={() => applySurvey(survey)}
          />
        )}
      </SurveyTable>
    </Card>
  );
  return (
    <>
      {isPending && surveyCard}
      <FoldedSection
        title={t('field:plot.listTitle')}
        summary={joinDetails(
          t('field:survey.plotCount', { count: latest.length + earlier.length }),
          isApplied && t('field:survey.inUse'),
        )}
      >
        {!isPending && surveyCard}
        {[...latest, ...earlier].map((plot) => (
          <ListCard
            key={plot.id}
            title={describePlotResult(plot, units)}
            subtitle={formatDateTime(plot.observedAt)}
            isMuted={earlier.includes(plot)}
            pills={earlier.includes(plot) && <StatusPill label={t('field:survey.earlierPlot')} tone="neutral" />}
            onPress={() => navigation.navigate('PlotEditor', { propertyId, plotId: plot.id })}
            testID="plot-card"
          />
        ))}
      </FoldedSection>
    </>
  );
}
