import type { ReactElement } from 'react';

import type { ImportPreview, PreviewOptions } from '@latvus/domain/imports/importPreview.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { t } from '../../i18n/i18n.ts';
import { SelectRow } from './SelectRow.tsx';
import { SettingRow } from './SettingRow.tsx';
import { listSourceChoices, type SourceSetting } from './sourceSettings.ts';

export interface ImportSource {
  fileName: string;
  options: PreviewOptions;
  /** Reads the file again. */
  onChangeOptions: (changes: PreviewOptions) => void;
  onChooseFile: () => Promise<void>;
}

interface SourceCardProps {
  preview: ImportPreview;
  source: ImportSource;
  onOpenSetting: (setting: SourceSetting) => void;
}

function describeSetting(setting: SourceSetting, value: string | undefined): string {
  if (!value) return t('exchange:source.fromFile');
  return listSourceChoices(setting).find((choice) => choice.value === value)?.label ?? `EPSG:${value}`;
}

export function SourceCard({ preview, source, onOpenSetting }: SourceCardProps): ReactElement {
  const settings: SourceSetting[] = preview.isAttributeTable ? ['encoding'] : ['crs', 'encoding'];
  return (
    <ListCard
      icon="file-outline"
      title={source.fileName}
      subtitle={t('exchange:rowCount', { count: preview.features.length })}
    >
      {preview.layerNames.length > 1 && (
        <SelectRow
          label={t('exchange:source.layer')}
          options={preview.layerNames.map((name) => ({ value: name, label: name }))}
          value={preview.layerName}
          onChange={(sourceLayerName) => source.onChangeOptions({ sourceLayerName, crs: '', encoding: '' })}
        />
      )}
      {settings.map((setting) => (
        <SettingRow
          key={setting}
          label={t(`exchange:source.${setting}`)}
          valueLabel={describeSetting(setting, source.options[setting])}
          isUnset={!source.options[setting]}
          onPress={() => onOpenSetting(setting)}
        />
      ))}
      <AppButton label={t('exchange:chooseAnotherFile')} variant="secondary" onPress={source.onChooseFile} />
    </ListCard>
  );
}
