import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HarvestCandidate } from '@latvus/domain/harvest/harvestCandidates.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { InlineMessage } from '../../components/InlineMessage.tsx';
import { HarvestPill, ProtectedPill } from '../../components/planning/HarvestPill.tsx';
import { TimberPills } from '../../components/planning/TimberPills.tsx';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';
import { t } from '../../i18n/i18n.ts';
import { spacing } from '../../theme/theme.ts';
import { DamagePill } from '../damage/CompartmentDamage.tsx';

interface CompartmentStatusProps {
  compartment: Compartment;
  candidate: HarvestCandidate | undefined;
}

export function CompartmentStatus({ compartment, candidate }: CompartmentStatusProps): ReactElement {
  const timber = useTimberLookup(compartment.propertyId)(compartment);
  return (
    <>
      <View style={styles.pills}>
        {candidate ? <HarvestPill candidate={candidate} /> : compartment.isProtected && <ProtectedPill />}
        <DamagePill compartment={compartment} />
        <TimberPills timber={timber} />
      </View>
      {timber.isOutdated && timber.volumeM3 > 0 && (
        <InlineMessage tone="amber" message={t('compartments:sheet.outdated')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs } });
