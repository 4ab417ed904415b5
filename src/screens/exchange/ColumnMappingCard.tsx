import { type ReactElement, useMemo } from 'react';

import { getCellText } from '@latvus/domain/imports/cellValues.ts';
import { type ColumnMapping, IMPORT_FIELDS, type ImportPreview } from '@latvus/domain/imports/importPreview.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { t } from '../../i18n/i18n.ts';
import type { ListOption } from './OptionList.tsx';
import { SelectRow } from './SelectRow.tsx';

const SAMPLED_ROW_COUNT = 200;
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 24;

function listColumnOptions({ columns, features }: ImportPreview): ListOption<string | undefined>[] {
  const sampledFeatures = features.slice(0, SAMPLED_ROW_COUNT);
  const options = columns.map((column) => {
    const texts = sampledFeatures.map((feature) => getCellText(feature, column).slice(0, MAX_SAMPLE_LENGTH));
    const samples = [...new Set(texts.filter(Boolean))].slice(0, SAMPLE_COUNT);
    return { value: column, label: column, detail: samples.join(' · ') };
  });
  return [{ value: undefined, label: t('exchange:columns.notImported') }, ...options];
}

interface ColumnMappingCardProps {
  preview: ImportPreview;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnMappingCard({ preview, mapping, onChange }: ColumnMappingCardProps): ReactElement {
  const options = useMemo(() => listColumnOptions(preview), [preview]);
  return (
    <Card>
      <SectionTitle>{t('exchange:columns.title')}</SectionTitle>
      <AppText variant="secondary">{t('exchange:columns.hint')}</AppText>
      {IMPORT_FIELDS.map((field) => (
        <SelectRow
          key={field}
          label={t(`compartmentRules:fields.${field}`)}
          detail={options.find(({ value }) => value === mapping[field])?.detail}
          options={options}
          value={mapping[field]}
          onChange={(column) => onChange({ ...mapping, [field]: column })}
        />
      ))}
    </Card>
  );
}
