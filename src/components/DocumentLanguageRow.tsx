import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '../hooks/useFeedback.ts';
import { t } from '../i18n/i18n.ts';
import { LANGUAGE_OPTIONS } from '../i18n/languages.ts';
import { useAppDispatch, useAppSelector } from '../store/core/hooks.ts';
import { documentLanguagesPreference, selectDocumentLanguage } from '../store/core/language.ts';
import { setStoredValue } from '../store/core/storedValues.ts';
import { spacing } from '../theme/theme.ts';
import { AppButton } from './AppButton.tsx';

interface DocumentLanguageRowProps {
  propertyId: string;
  /** The button that shares the document. */
  children: ReactNode;
}

/** Puts the choice of the property's document language beside a share button. */
export function DocumentLanguageRow({ propertyId, children }: DocumentLanguageRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { requestChoice } = useFeedback();
  const languageCode = useAppSelector((state) => selectDocumentLanguage(state, propertyId)).toUpperCase();

  async function chooseLanguage(): Promise<void> {
    const language = await requestChoice({ title: t('documents:language'), choices: LANGUAGE_OPTIONS });
    if (!language) return;
    await dispatch(
      setStoredValue(documentLanguagesPreference, (previous) => ({ ...previous, [propertyId]: language })),
    );
  }

  return (
    <View style={styles.row}>
      <AppButton
        label={languageCode}
        accessibilityLabel={`${t('documents:language')}: ${languageCode}`}
        icon="translate"
        variant="secondary"
        onPress={chooseLanguage}
      />
      <View style={styles.shareButton}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, shareButton: { flex: 1 } });
