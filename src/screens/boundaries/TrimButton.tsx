import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '../../components/AppButton.tsx';
import type { VertexEditor } from '../../components/map/sketch/useVertexEditor.ts';
import { t } from '../../i18n/i18n.ts';
import { spacing } from '../../theme/theme.ts';

/** Appears while an overlap blocks the save. The trimmed value is an undoable edit, which the user then saves. */
export function TrimButton<Value>({
  editor,
  trimValue,
}: {
  editor: VertexEditor<Value>;
  trimValue: () => NoInfer<Value>;
}): ReactElement | null {
  if (!editor.problem?.overlaps) return null;
  return (
    <AppButton
      variant="secondary"
      icon="content-cut"
      label={t('map:trim')}
      style={styles.button}
      onPress={() => editor.catchProblem(() => editor.commitValue(trimValue()))}
    />
  );
}

const styles = StyleSheet.create({ button: { marginBottom: spacing.xs } });
