import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import type { ChoiceRequest } from '../../hooks/useFeedback.ts';
import { radii, spacing } from '../../theme/theme.ts';
import { AppButton } from '../AppButton.tsx';
import { AppText } from '../AppText.tsx';

interface ChoiceDialogProps {
  request: ChoiceRequest<string>;
  onClose: (value: string | null) => void;
}

export function ChoiceDialog({ request, onClose }: ChoiceDialogProps): ReactElement {
  return (
    <Portal>
      <Dialog visible onDismiss={() => onClose(null)} style={styles.dialog}>
        <ScrollView role="dialog" aria-label={request.title} contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {request.title}
          </AppText>
          {request.message ? <AppText style={styles.message}>{request.message}</AppText> : null}
          {request.choices.map(({ value, label, isDestructive }, index) => (
            <AppButton
              key={value}
              label={label}
              variant={isDestructive ? 'destructive' : index === 0 ? 'primary' : 'secondary'}
              onPress={() => onClose(value)}
            />
          ))}
          <AppButton label={request.cancelLabel ?? 'Cancel'} variant="text" onPress={() => onClose(null)} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 440, maxHeight: '85%', alignSelf: 'center', borderRadius: radii.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
});
