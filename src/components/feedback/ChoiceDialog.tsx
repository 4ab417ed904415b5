import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ChoiceRequest } from '../../hooks/useFeedback.ts';
import { t } from '../../i18n/i18n.ts';
import { spacing } from '../../theme/theme.ts';
import { AppButton } from '../AppButton.tsx';
import { AppDialog } from '../AppDialog.tsx';
import { AppText } from '../AppText.tsx';

interface ChoiceDialogProps {
  request: ChoiceRequest<string>;
  onClose: (value: string | null) => void;
}

export function ChoiceDialog({ request, onClose }: ChoiceDialogProps): ReactElement {
  return (
    <AppDialog onDismiss={() => onClose(null)}>
      <ScrollView role="dialog" aria-label={request.title} contentContainerStyle={styles.content}>
        <AppText variant="title" role="heading">
          {request.title}
        </AppText>
        {request.message ? <AppText style={styles.message}>{request.message}</AppText> : null}
        {request.choices.map(({ value, label, icon, isDestructive }, index) => (
          <AppButton
            key={value}
            label={label}
            icon={icon}
            variant={isDestructive ? 'destructive' : index === 0 && !icon ? 'primary' : 'secondary'}
            onPress={() => onClose(value)}
          />
        ))}
        <AppButton label={request.cancelLabel ?? t('common:cancel')} variant="text" onPress={() => onClose(null)} />
      </ScrollView>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
});
