import { type ReactElement, useState } from 'react';

import type { PreviewOptions } from '@latvus/domain/imports/importPreview.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import { Card } from '../../components/Card.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { t } from '../../i18n/i18n.ts';
import { OptionList } from './OptionList.tsx';
import { listSourceChoices, type SourceSetting } from './sourceSettings.ts';

interface SourceChoiceProps {
  setting: SourceSetting;
  options: PreviewOptions;
  /** Why the file cannot be read without the choice. */
  message?: string;
  onChangeOptions: (changes: PreviewOptions) => void;
  onCancel: () => void;
}

/** Asks for the file's coordinate system or text encoding. Nothing is preselected. */
export function SourceChoice({
  setting,
  options,
  message,
  onChangeOptions,
  onCancel,
}: SourceChoiceProps): ReactElement {
  const label = t(`exchange:source.${setting}`);
  const [value, setValue] = useState(options[setting] ?? '');
  const isComplete = setting === 'crs' ? /^\d{4,6}$/.test(value) : value !== '';
  const footer = (
    <ButtonRow>
      <AppButton label={t('common:cancel')} variant="secondary" onPress={onCancel} />
      <AppButton
        label={t('exchange:source.continue')}
        isDisabled={!isComplete}
        onPress={() => onChangeOptions({ [setting]: value })}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <SectionTitle>{label}</SectionTitle>
      {message ? <InlineMessage tone="amber" message={message} /> : null}
      {setting === 'crs' && (
        <LabeledInput
          label={t('exchange:source.epsgCode')}
          hint={t('exchange:source.epsgHint')}
          inputMode="numeric"
          value={value}
          onChangeText={(text) => setValue(text.replace(/\D/g, ''))}
        />
      )}
      <Card>
        <OptionList label={label} options={listSourceChoices(setting)} value={value} onChange={setValue} />
      </Card>
    </Screen>
  );
}
