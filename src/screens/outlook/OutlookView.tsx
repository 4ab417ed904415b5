import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton.tsx';
import { DocumentLanguageRow } from '../../components/DocumentLanguageRow.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FigureGrid, FigureTile } from '../../components/FigureTile.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { shareForestPlan } from '../../store/planning/documentThunks.ts';
import { selectOutlook } from '../../store/planning/timberSelectors.ts';
import type { Tone } from '../../theme/theme.ts';
import type { PlanListProps } from '../../types/planListProps.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import {
  createAgeSection,
  createMoneySection,
  createTimberSection,
  formatOutlookTotals,
  listOutlookWarnings,
} from '../../utils/outlookTexts.ts';
import { MissingPricesButton } from './MissingPricesButton.tsx';
import { OutlookSectionCard } from './OutlookSectionCard.tsx';
import { RecommendationsLinkCard } from './RecommendationsScreen.tsx';

const TILE_TONES: Tone[] = ['amber', 'information', 'neutral', 'green'];

/** Ten years ahead for a property or, without `propertyId`, for the team. */
export function OutlookView({ propertyId }: PlanListProps): ReactElement {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const getDisplayNumber = useDisplayNumber();
  const outlook = useAppSelector((state) => selectOutlook(state, propertyId));
  if (outlook.timbers.length === 0)
    return (
      <EmptyState icon="chart-timeline-variant" title={t('outlook:emptyTitle')} message={t('outlook:emptyMessage')} />
    );

  const warnings = listOutlookWarnings(outlook, units.unitSystem, getDisplayNumber);
  const footer = propertyId && (
    <DocumentLanguageRow propertyId={propertyId}>
      <AppButton
        label={t('outlook:share')}
        icon="share-variant"
        onPress={() => dispatch(shareForestPlan(propertyId))}
      />
    </DocumentLanguageRow>
  );
  return (
    <Screen footer={footer}>
      {propertyId ? <RecommendationsLinkCard propertyId={propertyId} /> : null}
      <SectionTitle>
        {joinDetails(
          `${outlook.firstYear}–${outlook.lastYear}`,
          t('common:compartmentCount', { count: outlook.timbers.length }),
        )}
      </SectionTitle>
      <FigureGrid>
        {Object.entries(formatOutlookTotals(outlook, units)).map(([caption, value], index) => (
          <FigureTile key={caption} caption={caption} value={value} tone={TILE_TONES[index]} />
        ))}
      </FigureGrid>
      {warnings.length > 0 && <InlineMessage tone="amber" message={warnings.join('\n')} />}
      {outlook.missingAreasM2.price + outlook.missingAreasM2.cost > 0 && (
        <MissingPricesButton propertyId={propertyId} />
      )}
      <OutlookSectionCard section={createMoneySection(outlook, units, 'units')} tone="information" />
      <OutlookSectionCard section={createTimberSection(outlook, units)} tone="green" />
      <OutlookSectionCard section={createAgeSection(outlook, units)} tone="amber" />
    </Screen>
  );
}

export function ForestPlanScreen({ route }: ScreenProps<'ForestPlan'>): ReactElement {
  return <OutlookView propertyId={route.params.propertyId} />;
}
