import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';

import { t } from '../i18n/i18n.ts';
import { AppHeader } from './AppHeader.tsx';
import { AppButton } from './AppButton.tsx';
import { Screen } from './Screen.tsx';

interface SelectionModalProps {
  title: string;
  selectedCount: number;
  confirmLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
  /** A CardList of checkbox rows. */
  children: ReactNode;
}

export function SelectionModal({
  title,
  selectedCount,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: SelectionModalProps): ReactElement {
  return (
    <Modal aria-label={title} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <AppHeader title={title} subtitle={t('common:selectedCount', { count: selectedCount })} onBack={onClose} />
        <Screen
          isScrollable={false}
          footer={<AppButton label={confirmLabel} isDisabled={selectedCount === 0} onPress={onConfirm} />}
        >
          {children}
        </Screen>
      </KeyboardAvoidingView>
    </Modal>
  );
}
