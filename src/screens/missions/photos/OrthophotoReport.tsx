import type { ReactElement } from 'react';

import { formatNumber } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { AppButton } from '../../../components/AppButton.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { FigureGrid, FigureTile } from '../../../components/FigureTile.tsx';
import { InlineMessage } from '../../../components/InlineMessage.tsx';
import { useAppNavigation } from '../../../hooks/useAppNavigation.ts';
import { useUnits } from '../../../hooks/useUnits.ts';
import { useAppDispatch } from '../../../store/core/hooks.ts';
import { shareOrthophoto } from '../../../store/missions/missionThunks.ts';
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
  const { photoCount, usedPhotoCount, resolutionM, gpsResidualM, qualityMessage } = mission.processingReport;
  return (
    <>
      {qualityMessage !== null && <InlineMessage tone="warning" message={qualityMessage} />}
      <FigureGrid>
        <FigureTile
          caption="Photos used"
          value={formatNumber(usedPhotoCount)}
          detail={`Of ${formatNumber(photoCount)} uploaded`}
        />
        <FigureTile caption="Resolution" value={formatResolution(resolutionM, unitSystem)} detail="Per pixel" />
        {gpsResidualM !== null && (
          <FigureTile
            caption="GPS residual"
            value={formatQuantity(gpsResidualM, 'length')}
            detail="From the aligned photos to their GPS positions"
          />
        )}
      </FigureGrid>
      <ButtonRow>
        <AppButton
          label="Use offline"
          icon="download"
          variant="secondary"
          onPress={() => navigation.navigate('OfflineMap', { propertyId: mission.propertyId })}
        />
        <AppButton
          label="Share GeoTIFF"
          icon="export-variant"
          variant="secondary"
          onPress={() => dispatch(shareOrthophoto(mission))}
        />
      </ButtonRow>
    </>
  );
}
