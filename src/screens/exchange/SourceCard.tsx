import type { ReactElement } from 'react';

import type { ImportPreview, PreviewOptions } from '@latvus/domain/imports/importPreview.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { SelectRow } from './SelectRow.tsx';
import { SettingRow } from './SettingRow.tsx';
import { SOURCE_SETTINGS, type SourceSetting } from './sourceSettings.ts';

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
  if (!value) return 'From the file';
  return SOURCE_SETTINGS[setting].choices.find((choice) => choice.value === value)?.label ?? `EPSG:${value}`;
}

export function SourceCard({ preview, source, onOpenSetting }: SourceCardProps): ReactElement {
  const settings: SourceSetting[] = preview.isAttributeTable ? ['encoding'] : ['crs', 'encoding'];
  return (
    <ListCard icon="file-outline" title={source.fileName} subtitle={formatCount(preview.features.length, 'row')}>
      {preview.layerNames.length > 1 && (
        <SelectRow
          label="Layer"
          options={preview.layerNames.map((name) => ({ value: name, label: name }))}
          value={preview.layerName}
          onChange={(sourceLayerName) => source.onChangeOptions({ sourceLayerName, crs: '', encoding: '' })}
        />
      )}
      {settings.map((setting) => (
        <SettingRow
          key={setting}
          label={SOURCE_SETTINGS[setting].label}
          valueLabel={describeSetting(setting, source.options[setting])}
          isUnset={!source.options[setting]}
          onPress={() => onOpenSetting(setting)}
        />
      ))}
      <AppButton label="Choose another file" variant="secondary" onPress={source.onChooseFile} />
    </ListCard>
  );
}
