import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditingHint } from '../../components/EditingHint.tsx';
import { createChipOptions, FilterChips } from '../../components/FilterChips.tsx';
import { MapResultCard } from '../../components/map/controls/MapResultCard.tsx';
import type { BoundaryTool } from './boundaryToolProps.ts';

const TOOL_OPTIONS = createChipOptions<BoundaryTool>({ points: 'Points', split: 'Split', merge: 'Merge' });

interface BoundaryToolCardProps {
  compartmentId: string;
  tool: BoundaryTool;
  title: string;
  message: string;
  /** Replaces `message` and the choice of tools. */
  problemMessage?: string;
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
  problemMessage,
  onChangeTool,
  onClose,
  option,
  children,
}: BoundaryToolCardProps): ReactElement {
  return (
    <MapResultCard
      title={title}
      message={problemMessage ?? message}
      tone={problemMessage ? 'error' : 'amber'}
      onClose={onClose}
    >
      <EditingHint recordId={compartmentId} />
      {children}
      {!problemMessage && (
        <View style={styles.row}>
          <View style={styles.tools}>
            <FilterChips
              label="Boundary tool"
              options={TOOL_OPTIONS}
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
