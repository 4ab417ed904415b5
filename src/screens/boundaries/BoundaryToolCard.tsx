import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoundaryProblem } from '@latvus/domain/compartments/boundaryProblem.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';

import { EditingHint } from '../../components/EditingHint.tsx';
import { FilterChips } from '../../components/FilterChips.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import { t } from '../../i18n/i18n.ts';
import type { BoundaryTool } from './boundaryToolProps.ts';

const TOOLS: BoundaryTool[] = ['points', 'split', 'merge'];

interface BoundaryToolCardProps {
  compartmentId: string;
  tool: BoundaryTool;
  title: string;
  message: string;
  /** Replaces `message` and the choice of tools. */
  problem?: BoundaryProblem;
  onChangeTool: (tool: BoundaryTool) => unknown;
  onClose: () => unknown;
  /** A control beside the choice of tools. */
  option?: ReactNode;
  children?: ReactNode;
}

export function BoundaryToolCard({
  compartmentId,
  tool,
  title,
  message,
  problem,
  onChangeTool,
  onClose,
  option,
  children,
}: BoundaryToolCardProps): ReactElement {
  return (
    <MapResultCard
      title={title}
      message={problem ? translateMessage(problem.message) : message}
      tone={problem ? 'error' : 'amber'}
      onClose={onClose}
    >
      <EditingHint recordId={compartmentId} />
      {children}
      {!problem && (
        <View style={styles.row}>
          <View style={styles.tools}>
            <FilterChips
              label={t('map:tools.label')}
              options={TOOLS.map((value) => ({ value, label: t(`map:tools.${value}`) }))}
              value={tool}
              onChange={(nextTool) => nextTool !== tool && onChangeTool(nextTool)}
              isWrapped
            />
          </View>
          <View>{option}</View>
        </View>
      )}
    </MapResultCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, tools: { flex: 1 } });
