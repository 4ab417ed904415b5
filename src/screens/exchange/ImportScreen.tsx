import type { ReactElement } from 'react';

import { CRS_REQUIRED_CODE, ENCODING_REQUIRED_CODE } from '@latvus/domain/imports/importErrorCodes.ts';
import type { PreviewOptions } from '@latvus/domain/imports/importPreview.ts';

import { MissingRecord } from '../../components/MissingRecord.tsx';
import { useServices } from '../../hooks/useServices.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { ApiError } from '../../services/api/ApiError.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { FileChooser } from './FileChooser.tsx';
import { ImportProgress } from './ImportProgress.tsx';
import { ImportReview } from './ImportReview.tsx';
import { PreviewFailure } from './PreviewFailure.tsx';
import { SourceChoice } from './SourceChoice.tsx';
import type { SourceSetting } from './sourceSettings.ts';
import { useImportPreview } from './useImportPreview.ts';

const SETTING_BY_ERROR_CODE: Record<string, SourceSetting> = {
  [CRS_REQUIRED_CODE]: 'crs',
  [ENCODING_REQUIRED_CODE]: 'encoding',
};

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const { propertyId } = route.params;
  const { pickers } = useServices();
  const property = useAppSelector((state) => selectRecord(state, 'property', propertyId));
  const { state, loadPreview, clearPreview } = useImportPreview();

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickers.pickFile();
    if (pickedFile) loadPreview({ file: pickedFile, options: {} });
  }

  if (!property) return <MissingRecord entity="property" />;
  if (!state) return <FileChooser propertyId={propertyId} onChooseFile={chooseFile} />;

  const { file, options } = state;
  const changeOptions = (changes: PreviewOptions): void => loadPreview({ file, options: { ...options, ...changes } });
  if ('progress' in state) {
    const { phase, fraction } = state.progress;
    return (
      <ImportProgress
        fileName={file.name}
        label={t(`exchange:progress.${phase}`)}
        fraction={fraction}
        onCancel={clearPreview}
      />
    );
  }
  if ('preview' in state) {
    const source = { fileName: file.name, options, onChangeOptions: changeOptions, onChooseFile: chooseFile };
    return <ImportReview property={property} preview={state.preview} source={source} />;
  }

  const { error } = state;
  if (error instanceof ApiError && error.code in SETTING_BY_ERROR_CODE) {
    return (
      <SourceChoice
        setting={SETTING_BY_ERROR_CODE[error.code]}
        options={options}
        message={error.message}
        onChangeOptions={changeOptions}
        onCancel={clearPreview}
      />
    );
  }
  return (
    <PreviewFailure
      fileName={file.name}
      error={error}
      onRetry={() => loadPreview({ file, options })}
      onChooseFile={chooseFile}
    />
  );
}
