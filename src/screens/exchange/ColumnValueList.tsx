import { type ReactElement, useMemo, useState } from 'react';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import { groupByCellText, type SourceArea } from '@latvus/domain/imports/rows/standSelection.ts';

import { Card } from '../../components/Card.tsx';
import { CardList } from '../../components/CardList.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { SearchField } from '../../components/SearchField.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { compareNames } from '../../utils/compareNames.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { listColumnOptions } from './columnSamples.ts';
import { SelectRow } from './SelectRow.tsx';
import type { StandSelectionEditor } from './useStandSelection.ts';

const MIN_SEARCHABLE_COUNT = 8;

export interface ValueGrouping {
  column: string | undefined;
  shouldCreateProperties: boolean;
}

interface ColumnValueListProps {
  preview: ImportPreview;
  areas: readonly SourceArea[];
  editor: StandSelectionEditor;
  grouping: ValueGrouping;
  onChange: (grouping: ValueGrouping) => void;
}

export function ColumnValueList({ preview, areas, editor, grouping, onChange }: ColumnValueListProps): ReactElement {
  const { column, shouldCreateProperties } = grouping;
  const { formatQuantity } = useUnits();
  const [query, setQuery] = useState('');
  const options = useMemo(() => listColumnOptions(preview, t('exchange:picker.noColumn')), [preview]);
  const groups = useMemo(
    () =>
      column
        ? [...groupByCellText(areas, column)].map(([name, members]) => ({ name, members })).sort(compareNames)
        : [],
    [areas, column],
  );
  const selected = new Set(editor.selectedAreas);

  function changeColumn(nextColumn: string | undefined): void {
    setQuery('');
    onChange({ ...grouping, column: nextColumn });
  }

  function changePropertyCreation(isEnabled: boolean): void {
    if (isEnabled && selected.size === 0) editor.replaceAreas(areas);
    onChange({ ...grouping, shouldCreateProperties: isEnabled });
  }

  const header = (
    <>
      <Card>
        <SelectRow label={t('exchange:picker.column')} options={options} value={column} onChange={changeColumn} />
        {column !== undefined && (
          <SwitchRow
            label={t('exchange:picker.createProperties')}
            value={shouldCreateProperties}
            onChange={changePropertyCreation}
          />
        )}
      </Card>
      {groups.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('exchange:picker.search')} value={query} onChange={setQuery} />
      )}
    </>
  );
  return (
    <CardList
      data={groups.filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase()))}
      keyExtractor={({ name }) => `value:${name}`}
      header={header}
      renderItem={({ item: { name, members } }) => (
        <ListCard
          title={name || t('exchange:changes.empty')}
          subtitle={joinDetails(
            t('exchange:picker.standCount', { count: members.length }),
            formatQuantity(roundAreaHa(sumAreaM2(members)), 'area'),
          )}
          isChecked={members.every((area) => selected.has(area))}
          onPress={() => editor.toggleAreas(members)}
        />
      )}
    />
  );
}
