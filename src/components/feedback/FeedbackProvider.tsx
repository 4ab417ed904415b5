import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ChoiceRequest, type Feedback, FeedbackContext } from '../../hooks/useFeedback.ts';
import { getErrorMessage } from '../../services/api/getErrorMessage.ts';
import { ChoiceDialog } from './ChoiceDialog.tsx';
import { calculateDurationMs, type Message, MessageBar } from '../MessageBar.tsx';
import { MessageContext } from '../MessageSlot.tsx';

interface OpenDialog {
  request: ChoiceRequest<string>;
  resolve: (value: string | null) => void;
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<Message | null>(null);
  const [[dialog], setDialogQueue] = useState<OpenDialog[]>([]);
  // The timer of `message` can fire after its successor was set but before that is rendered.
  const dismissMessage = useCallback(() => setMessage((latest) => (latest === message ? null : latest)), [message]);

  const [slotIds, setSlotIds] = useState<string[]>([]);
  const { bottom } = useSafeAreaInsets();
  const registerSlot = useCallback((slotId: string) => {
    setSlotIds((ids) => [...ids, slotId]);
    return () => setSlotIds((ids) => ids.filter((id) => id !== slotId));
  }, []);
  const activeSlotId = slotIds.at(-1);
  const messageState = useMemo(
    () => ({ message, dismissMessage, activeSlotId, registerSlot }),
    [message, dismissMessage, activeSlotId, registerSlot],
  );

  useEffect(() => {
    if (!message) return undefined;
    // iOS ignores aria-live.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message.text, { queue: true });
    const timer = setTimeout(dismissMessage, calculateDurationMs(message));
    return () => clearTimeout(timer);
  }, [message, dismissMessage]);

  const feedback = useMemo((): Feedback => {
    const requestChoice = <Value extends string>(request: ChoiceRequest<Value>): Promise<Value | null> =>
      new Promise((resolve) => {
        // A message is drawn above the dialog, whose outcome may make its action stale.
        setMessage((openMessage) => (openMessage?.action ? null : openMessage));
        setDialogQueue((queue) => [...queue, { request, resolve: (value) => resolve(value as Value | null) }]);
      });
    return {
      showMessage: (text, action) => setMessage({ text, action, isError: false }),
      showError: (error) => setMessage({ text: getErrorMessage(error), isError: true }),
      requestChoice,
      requestConfirmation: async ({ confirmLabel, isDestructive, ...request }) =>
        (await requestChoice({ ...request, choices: [{ value: 'confirm', label: confirmLabel, isDestructive }] })) !==
        null,
    };
  }, []);

  function closeDialog(value: string | null): void {
    setDialogQueue((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
    dialog.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>
        <MessageContext value={messageState}>{children}</MessageContext>
        {dialog && <ChoiceDialog request={dialog.request} onClose={closeDialog} />}
      </Portal.Host>
      {message && !activeSlotId && (
        <MessageBar message={message} onDismiss={dismissMessage} style={{ marginBottom: bottom }} />
      )}
    </FeedbackContext>
  );
}
