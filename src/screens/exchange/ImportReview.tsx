import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ImportPreview } from '@latvus/domain/imports/importPreview.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { AppButton } from '../../components/AppButton.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { LabeledInput } from '../../components/forms/LabeledInput.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useCurrentYear } from '../../hooks/useClock.ts';
import { t } from '../../i18n/i18n.ts';
import { contentColumn, spacing } from '../../theme/theme.ts';
import { ColumnMappingCard } from './ColumnMappingCard.tsx';
import { ImportMap } from './ImportMap.tsx';
import { ImportProgress } from './ImportProgress.tsx';
import { ImportSummary } from './ImportSummary.tsx';
import { PreviewNotices } from './PreviewNotices.tsx';
import { ProblemList } from './ProblemList.tsx';
import { type ImportSource, SourceCard } from './SourceCard.tsx';
import { SourceChoice } from './SourceChoice.tsx';
import type { SourceSetting } from './sourceSettings.ts';
import { SpeciesMappingCard } from './SpeciesMappingCard.tsx';
import { useImportPlan } from './useImportPlan.ts';
import { useImportSettings } from './useImportSettings.ts';

type Section = 'preview' | 'columns' | 'problems';

interface ImportReviewProps {
  propertyId: string;
  preview: ImportPreview;
  source: ImportSource;
}

export function ImportReview({ propertyId, preview, source }: ImportReviewProps): ReactElement {
  const currentYear = useCurrentYear();
  const [section, setSection] = useState<Section>('preview');
  const [openSetting, setOpenSetting] = useState<SourceSetting | null>(null);
  const [shouldUpdate, setShouldUpdate] = useState(true);
  const { settings, setColumnMapping, setSpeciesOverrides, yearInput } = useImportSettings(preview);
  const { plan, isStale, savedCount, saveEdits } = useImportPlan(propertyId, preview, settings);
  const edits = shouldUpdate ? [...plan.updates, ...plan.additions] : plan.additions;

  if (savedCount !== null) {
    const label = t('exchange:progress.saved', { saved: savedCount, count: edits.length });
    return <ImportProgress fileName={source.fileName} label={label} fraction={savedCount / edits.length} />;
  }
  if (openSetting) return <SourceChoice {...source} setting={openSetting} onCancel={() => setOpenSetting(null)} />;

  async function startImport(): Promise<void> {
    if (plan.undatedRowCount > 0 && yearInput.errorMessage) throw new RuleError('invalidField', yearInput.errorMessage);
    await saveEdits(edits);
  }

  const sectionOptions = createChipOptions<Section>({
    preview: t('exchange:review.preview'),
    columns: t('exchange:columns.title'),
    problems: t('exchange:review.problems', { total: plan.problems.length }),
  });
  const footer = (
    <AppButton
      label={edits.length > 0 ? t('exchange:review.import', { count: edits.length }) : t('exchange:review.nothing')}
      isDisabled={edits.length === 0 || isStale}
      onPress={startImport}
    />
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <View style={styles.sections}>
        <FilterChips
          label={t('exchange:review.label')}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'problems' ? (
        <ProblemList problems={plan.problems} />
      ) : (
        <ScrollView key={section} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {section === 'preview' ? (
            <>
              <PreviewNotices preview={preview} mapping={settings.columnMapping} />
              {!preview.isAttributeTable && <ImportMap propertyId={propertyId} features={preview.features} />}
              <ImportSummary plan={plan} shouldUpdate={shouldUpdate} onChangeShouldUpdate={setShouldUpdate} />
              {plan.undatedRowCount > 0 && (
                <LabeledInput
                  {...yearInput}
                  label={t('compartmentRules:fields.inventoryYear')}
                  hint={t('exchange:review.undated', { count: plan.undatedRowCount })}
                  placeholder={String(currentYear)}
                  inputMode="numeric"
                  maxLength={4}
                />
              )}
              <SourceCard preview={preview} source={source} onOpenSetting={setOpenSetting} />
            </>
          ) : (
            <>
              <ColumnMappingCard preview={preview} mapping={settings.columnMapping} onChange={setColumnMapping} />
              <SpeciesMappingCard features={preview.features} settings={settings} onChange={setSpeciesOverrides} />
            </>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, ...contentColumn },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs, ...contentColumn },
});
