import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '../AppDialog.tsx';
import type { IconName } from '../Icon.tsx';
import { ToolButton } from '../map/controls/ToolButton.tsx';

export interface BulkFormProps {
  ids: readonly string[];
  onClose: () => void;
}

type FormTool = { Form: ComponentType<BulkFormProps> };

export type BulkTool = { icon: IconName; label: string } & (FormTool | { onPress: () => Promise<void> });

/** The tools for the selected `ids`. Each runs at once or opens its form in a dialog. */
export function BulkToolbar({ ids, tools }: { ids: readonly string[]; tools: readonly BulkTool[] }): ReactElement {
  const [openTool, setOpenTool] = useState<FormTool | null>(null);
  const closeForm = (): void => setOpenTool(null);
  return (
    <View style={styles.row}>
      {tools.map((tool) => (
        <ToolButton
          key={tool.icon}
          icon={tool.icon}
          label={tool.label}
          isDisabled={ids.length === 0}
          onPress={'Form' in tool ? () => setOpenTool(tool) : tool.onPress}
        />
      ))}
      {openTool && (
        <AppDialog onDismiss={closeForm}>
          <openTool.Form ids={ids} onClose={closeForm} />
        </AppDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
