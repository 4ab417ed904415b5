import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FoldedSection } from '../../components/FoldedSection.tsx';
import { FieldRow } from '../../components/forms/FieldRow.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { t } from '../../i18n/i18n.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import type { ClaimForm } from './useClaimForm.ts';

export function ClaimFields({ form: { control }, periodText }: { form: ClaimForm; periodText: string }): ReactElement {
  const { errors } = useFormState({ control });
  const [claimNumber, eventDay] = useWatch({ control, name: ['claimNumber', 'eventDay'] });
  const placeholder = t('common:datePlaceholder');
  return (
    <FoldedSection
      title={t('damage:claim.title')}
      summary={joinDetails(periodText, eventDay && `${t('damage:claim.eventDay')} ${eventDay}`, claimNumber)}
      hasError={Object.keys(errors).length > 0}
    >
      <FieldRow>
        <TextField control={control} name="firstDay" label={t('damage:period.firstDay')} placeholder={placeholder} />
        <TextField control={control} name="lastDay" label={t('damage:period.lastDay')} placeholder={placeholder} />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="eventDay" label={t('damage:claim.eventDay')} placeholder={placeholder} />
        <TextField control={control} name="claimNumber" label={t('damage:claim.number')} autoCorrect={false} />
      </FieldRow>
    </FoldedSection>
  );
}
