import { type ReactElement, useState } from 'react';

import { EXPORT_FORMATS, type ExportFormat, TEXT_SERIALIZERS } from '@latvus/domain/exports/exportFormats.ts';
import type { ExportContent } from '@latvus/domain/exports/exportTables.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { InlineMessage } from '../../components/InlineMessage.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { selectExportRecords, shareExport } from '../../store/exchange/exportThunks.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';
import { OptionList } from './OptionList.tsx';

const CONTENT_OPTIONS = createChipOptions<ExportContent>({
  compartments: 'Compartments',
  damage: 'Damage',
  actions: 'Actions',
});
const RECORD_NOUNS: Record<ExportContent, string> = {
  compartments: 'compartment',
  damage: 'damage record',
  actions: 'action',
};

const FORMAT_DETAILS: [ExportFormat, string][] = [
  ['geojson', 'For QGIS and web maps. Works offline.'],
  ['csv', 'A table for spreadsheets, without boundaries. Works offline.'],
  ['gpkg', 'For QGIS and ArcGIS.'],
  ['shp', 'Zipped, for older forest systems.'],
  ['kml', 'For Google Earth. Works offline.'],
];

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const [content, setContent] = useState<ExportContent>('compartments');
  const [format, setFormat] = useState<ExportFormat>('geojson');
  const recordCount = useAppSelector((state) => selectExportRecords(state, propertyId)[content].length);
  const isOnline = useAppSelector(selectIsOnline);
  const isUnavailable = (value: ExportFormat): boolean => !isOnline && !TEXT_SERIALIZERS[value];

  const formatOptions = FORMAT_DETAILS.map(([value, detail]) => ({
    value,
    label: EXPORT_FORMATS[value].label,
    detail,
    isDisabled: isUnavailable(value),
  }));
  const exportButton = (
    <AppButton
      label={`Export ${formatCount(recordCount, RECORD_NOUNS[content])}`}
      icon="export-variant"
      isDisabled={recordCount === 0 || isUnavailable(format)}
      onPress={() => dispatch(shareExport(propertyId, content, format))}
    />
  );

  return (
    <Screen footer={exportButton}>
      <SectionTitle>Content</SectionTitle>
      <FilterChips isWrapped label="Content" options={CONTENT_OPTIONS} value={content} onChange={setContent} />
      {recordCount === 0 && (
        <InlineMessage
          tone="information"
          message={`This property has no ${RECORD_NOUNS[content]}s yet. Add them on the map.`}
        />
      )}
      <SectionTitle>Format</SectionTitle>
      {!isOnline && (
        <InlineMessage
          tone="amber"
          icon="cloud-off-outline"
          message="You are offline. GeoPackage and Shapefile need a connection."
        />
      )}
      <Card>
        <OptionList label="Format" options={formatOptions} value={format} onChange={setFormat} />
      </Card>
      <AppText variant="secondary">Files use WGS84 coordinates and metric units.</AppText>
    </Screen>
  );
}
