import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { type Units, useUnits } from '../../hooks/useUnits.ts';
import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { t } from '../../i18n/i18n.ts';
import { colors, spacing, tones } from '../../theme/theme.ts';
import { createField, type DisplayField } from '../entities/displayFields.ts';
import { getEntityView } from '../entities/entityViews.tsx';
import { describeRecord } from './recordDescriptions.ts';
import { findVersionDifferences } from './versionDifferences.ts';
import { VersionMap } from './VersionMap.tsx';

/** `version` is undefined if the team has none. */
function listFields(version: RecordEdit | undefined, units: Units): DisplayField[] {
  const label = t('sync:fields.record');
  if (!version) return [createField(label, t('sync:comparison.notReceived'))];
  const state = t(version.record.deleted ? 'sync:comparison.deleted' : 'sync:comparison.saved');
  return [createField(label, state), ...getEntityView(version.entity).listFields(version.record, units)];
}

function DifferenceCard({ own, current }: { own: RecordEdit; current: RecordEdit | undefined }): ReactElement {
  const units = useUnits();
  const getDisplayNumber = useDisplayNumber();
  const differences = findVersionDifferences(listFields(own, units), listFields(current, units));
  return (
    <Card tone={differences.length > 0 ? 'warning' : 'neutral'}>
      <SectionTitle>{describeRecord(own, getDisplayNumber)}</SectionTitle>
      {differences.length === 0 ? (
        <AppText variant="secondary">{t('sync:comparison.same')}</AppText>
      ) : (
        <View style={styles.row} aria-hidden>
          <AppText variant="label" color={tones.warning.text} style={styles.valueCell}>
            {t('sync:comparison.own')}
          </AppText>
          <AppText variant="label" color={tones.information.text} style={styles.valueCell}>
            {t('sync:comparison.current')}
          </AppText>
        </View>
      )}
      {differences.map(({ label, ownText, currentText }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('sync:comparison.rowLabel', { label, ownText, currentText })}
          style={[styles.row, styles.fieldRow]}
        >
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
          <AppText selectable style={styles.valueCell}>
            {ownText}
          </AppText>
          <AppText selectable style={styles.valueCell}>
            {currentText}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

interface VersionComparisonProps {
  /** The records of one change group. */
  ownVersions: readonly RecordEdit[];
  currentVersions: readonly RecordEdit[];
}

export function VersionComparison({ ownVersions, currentVersions }: VersionComparisonProps): ReactElement {
  return (
    <>
      <VersionMap ownVersions={ownVersions} currentVersions={currentVersions} />
      {ownVersions.map((own) => (
        <DifferenceCard
          key={own.record.id}
          own={own}
          current={currentVersions.find(({ record }) => record.id === own.record.id)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  fieldRow: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.separator },
  label: { width: '100%' },
  valueCell: { flexGrow: 1, width: '45%' },
});
