import type { ReactElement } from 'react';

import { translateServerMessage } from '@latvus/domain/i18n/messages.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { FigureGrid, FigureTile } from '../../../components/FigureTile.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { SectionTitle } from '../../../components/SectionTitle.tsx';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import { t } from '../../../i18n/i18n.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { shareFlightResult } from '../../../store/missions/missionThunks.ts';
import type { MissionProps } from '../../../components/missions/createMissionScreen.tsx';

const METRES_PER_INCH = 0.0254;

function formatResolution(resolutionM: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${formatNumber(resolutionM * 100, 1)} cm`
    : `${formatNumber(resolutionM / METRES_PER_INCH, 1)} in`;
}

export function OrthophotoReport({ mission }: MissionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { unitSystem, formatQuantity } = useUnits();
  if (!mission.processingReport) return null;
  const { photoCount, usedPhotoCount, resolutionM, gpsResidualM, hasSurface, qualityMessage, qualityDetail } =
    mission.processingReport;
  return (
    <>
      {mission.state !== 'ready' && <SectionTitle>{t('missions:processing.withheld')}</SectionTitle>}
      {qualityMessage !== null && (
        <InlineMessage tone="warning" message={translateServerMessage(qualityDetail, qualityMessage)} />
      )}
      <FigureGrid>
        <FigureTile
          caption={t('missions:report.photosUsed')}
          value={formatNumber(usedPhotoCount)}
          detail={t('missions:report.ofUploaded', { photoCount })}
        />
        <FigureTile
          caption={t('missions:report.resolution')}
          value={formatResolution(resolutionM, unitSystem)}
          detail={t('missions:report.perPixel')}
        />
        {gpsResidualM !== null && (
          <FigureTile
            caption={t('missions:report.gpsResidual')}
            value={formatQuantity(gpsResidualM, 'length')}
            detail={t('missions:report.gpsResidualDetail')}
          />
        )}
      </FigureGrid>
      <ButtonRow>
        <AppButton
          label={t('missions:report.useOffline')}
          icon="download"
          variant="secondary"
          onPress={() => navigation.navigate('OfflineMap', { propertyId: mission.propertyId })}
        />
        <AppButton
          label={t('missions:report.shareGeoTiff')}
          icon="export-variant"
          variant="secondary"
          onPress={() => dispatch(shareFlightResult(mission, 'orthophoto'))}
        />
      </ButtonRow>
      {hasSurface && (
        <AppButton
          label={t('missions:report.shareSurface')}
          icon="terrain"
          variant="secondary"
          onPress={() => dispatch(shareFlightResult(mission, 'surface'))}
        />
      )}
    </>
  );
}
