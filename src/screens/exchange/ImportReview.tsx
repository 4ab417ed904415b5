import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import { groupProblems } from '@latvus/domain/imports/plan/importProblems.ts';
import { listSourceAreas } from '@latvus/domain/imports/rows/standSelection.ts';
import type { Property } from '@latvus/domain/records/property.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { createChipOptions } from '../../components/FilterChips.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SectionTabs } from '../../components/SectionTabs.tsx';
import { t } from '../../i18n/i18n.ts';
import { contentColumn, spacing } from '../../theme/theme.ts';
import { ChangeList } from './ChangeList.tsx';
import { ColumnMappingCard } from './ColumnMappingCard.tsx';
import { ImportMap } from './ImportMap.tsx';
import { ImportProgress } from './ImportProgress.tsx';
import { ImportSummary } from './ImportSummary.tsx';
import { OmittedDataCard } from './OmittedDataCard.tsx';
import { PreviewNotices } from './PreviewNotices.tsx';
import { ProblemList } from './ProblemList.tsx';
import { PropertyBoundaryButton } from './PropertyBoundaryButton.tsx';
import { type ImportSource, SourceCard } from './SourceCard.tsx';
import { SourceChoice } from './SourceChoice.tsx';
import type { SourceSetting } from './sourceSettings.ts';
import { SpeciesMappingCard } from './SpeciesMappingCard.tsx';
import { StandPicker } from './StandPicker.tsx';
import { UnitQuestions } from './UnitQuestions.tsx';
import { useImportPlan } from './useImportPlan.ts';
import { useImportSettings } from './useImportSettings.ts';

type Section = 'preview' | 'changes' | 'columns' | 'problems';

interface ImportReviewProps {
  property: Property;
  preview: ImportPreview;
  source: ImportSource;
}

export function ImportReview({ property, preview, source }: ImportReviewProps): ReactElement {
  const [section, setSection] = useState<Section>('preview');
  const [openView, setOpenView] = useState<SourceSetting | 'picker' | null>(null);
  const { settings, updateSettings, options, updateOptions, yearInput } = useImportSettings(preview);
  const { table, plan, isStale, savedCount, savePlan } = useImportPlan(property, preview, settings, options);
  const areas = useMemo(() => listSourceAreas(preview.features), [preview]);
  const problemGroups = useMemo(() => groupProblems(plan.problems), [plan]);
  const changeCount = plan.additions.length + plan.updates.length;
  const closeView = (): void => setOpenView(null);

  if (savedCount !== null) {
    const saved = Math.min(savedCount, changeCount);
    const label = t('exchange:progress.saved', { saved, count: changeCount });
    return <ImportProgress fileName={source.fileName} label={label} fraction={saved / changeCount} />;
  }
  if (openView === 'picker') {
    return (
      <StandPicker
        property={property}
        preview={preview}
        areas={areas}
        options={options}
        onChange={updateOptions}
        onClose={closeView}
      />
    );
  }
  if (openView) return <SourceChoice {...source} setting={openView} onCancel={closeView} />;

  async function startImport(): Promise<void> {
    if (plan.undatedRowCount > 0 && yearInput.errorMessage) throw new RuleError('invalidField', yearInput.errorMessage);
    await savePlan(source.fileName);
  }

  const sectionOptions = createChipOptions<Section>({
    preview: t('exchange:review.preview'),
    columns: t('exchange:columns.title'),
    problems: t('exchange:review.problems', { total: problemGroups.length }),
    changes: t('exchange:changes.title'),
  });
  const footer = (
    <AppButton
      label={changeCount > 0 ? t('exchange:review.import', { count: changeCount }) : t('exchange:review.nothing')}
      isDisabled={changeCount === 0 || isStale}
      onPress={startImport}
    />
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <SectionTabs label={t('exchange:review.label')} options={sectionOptions} value={section} onChange={setSection} />
      {section === 'problems' && <ProblemList groups={problemGroups} />}
      {section === 'changes' && <ChangeList plan={plan} />}
      {section === 'columns' && (
        <ScrollView contentContainerStyle={styles.content}>
          <ColumnMappingCard preview={preview} table={table} settings={settings} onChange={updateSettings} />
          <SpeciesMappingCard
            features={preview.features}
            settings={settings}
            onChange={(speciesOverrides) => updateSettings({ speciesOverrides })}
          />
        </ScrollView>
      )}
      {section === 'preview' && (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <PreviewNotices preview={preview} mapping={settings.columnMapping} propertyWarning={plan.propertyWarning} />
          <UnitQuestions table={table} settings={settings} onChange={updateSettings} />
          <ImportMap
            property={property}
            areas={areas}
            selection={options.selection}
            onOpenPicker={() => setOpenView('picker')}
          />
          <ImportSummary plan={plan} options={options} onChange={updateOptions} />
          {plan.undatedRowCount > 0 && (
            <LabeledInput
              {...yearInput}
              hint={t('exchange:review.undated', { count: plan.undatedRowCount })}
              inputMode="numeric"
              maxLength={4}
            />
          )}
          <OmittedDataCard preview={preview} mapping={settings.columnMapping} />
          <SourceCard preview={preview} source={source} onOpenSetting={setOpenView} />
          <PropertyBoundaryButton
            property={property}
            fileName={source.fileName}
            areas={areas}
            selection={options.selection}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md, ...contentColumn },
});
