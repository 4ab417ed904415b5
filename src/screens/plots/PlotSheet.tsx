import type { ReactElement } from 'react';

import type { SamplePlot } from '@latvus/domain/records/samplePlot.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import { EditingHint } from '../../components/EditingHint.tsx';
import { GoToButton } from '../../components/map/controls/GoToButton.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { ObservationDetails } from '../placement/ObservationDetails.tsx';
import { describePlotResult, describeStrata } from './plotText.ts';

export function PlotSheet({ plot, onClose }: { plot: SamplePlot; onClose: () => void }): ReactElement {
  const { id, propertyId } = plot;
  const navigation = useAppNavigation();
  const units = useUnits();
  return (
    <Sheet title={t('field:plot.title')} subtitle={describePlotResult(plot, units)} onClose={onClose}>
      <EditingHint recordId={id} />
      <ButtonRow>
        <AppButton
          label={t('common:edit')}
          variant="secondary"
          icon="pencil-outline"
          onPress={() => navigation.navigate('PlotEditor', { propertyId, plotId: id })}
        />
        {plot.geometry && <GoToButton propertyId={propertyId} recordId={id} />}
      </ButtonRow>
      <Card>
        {describeStrata(plot, units).map(([species, values], index) => (
          <DetailRow key={index} label={species} value={values} />
        ))}
        <DetailRow label={t('field:survey.sawlog')} value={units.formatQuantity(plot.sawlogM3Ha, 'volumePerArea')} />
        <DetailRow
          label={t('field:survey.pulpwood')}
          value={units.formatQuantity(plot.pulpwoodM3Ha, 'volumePerArea')}
        />
      </Card>
      <ObservationDetails record={plot} />
    </Sheet>
  );
}
