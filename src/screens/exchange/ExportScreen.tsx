import { type ReactElement, useState } from 'react';

import { EXPORT_FORMATS, type ExportFormat, TEXT_SERIALIZERS } from '@latvus/domain/exports/exportFormats.ts';
import type { ExportContent } from '@latvus/domain/exports/exportTables.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { selectExportRecords, shareExport } from '../../store/exchange/exportThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { OptionList } from './OptionList.tsx';

const CONTENTS: ExportContent[] = ['compartments', 'damage', 'actions', 'plots', 'markers'];
const FORMATS = Object.keys(EXPORT_FORMATS) as ExportFormat[];

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const [content, setContent] = useState<ExportContent>('compartments');
  const [format, setFormat] = useState<ExportFormat>('geojson');
  const recordCount = useAppSelector((state) => selectExportRecords(state, propertyId)[content].length);
  const isOnline = useAppSelector(selectIsOnline);
  const isUnavailable = (value: ExportFormat): boolean => !isOnline && !TEXT_SERIALIZERS[value];

  const contentOptions = CONTENTS.map((value) => ({ value, label: t(`exchange:export.${value}.label`) }));
  const formatOptions = FORMATS.map((value) => ({
    value,
    label: EXPORT_FORMATS[value].label,
    detail: t(`exchange:export.formats.${value}`),
    isDisabled: isUnavailable(value),
  }));
  const exportButton = (
    <AppButton
      label={t(`exchange:export.${content}.submit`, { count: recordCount })}
      icon="export-variant"
      isDisabled={recordCount === 0 || isUnavailable(format)}
      onPress={() => dispatch(shareExport(propertyId, content, format))}
    />
  );

  return (
    <Screen footer={exportButton}>
      <SectionTitle>{t('exchange:export.content')}</SectionTitle>
      <FilterChips
        isWrapped
        label={t('exchange:export.content')}
        options={contentOptions}
        value={content}
        onChange={setContent}
      />
      {recordCount === 0 && <InlineMessage tone="information" message={t(`exchange:export.${content}.empty`)} />}
      <SectionTitle>{t('exchange:export.format')}</SectionTitle>
      {!isOnline && <InlineMessage tone="amber" icon="cloud-off-outline" message={t('exchange:export.offline')} />}
      <Card>
        <OptionList label={t('exchange:export.format')} options={formatOptions} value={format} onChange={setFormat} />
      </Card>
      <AppText variant="secondary">{t('exchange:export.units')}</AppText>
    </Screen>
  );
}
