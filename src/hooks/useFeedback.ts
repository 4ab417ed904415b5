import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext.ts';

export interface ChoiceRequest<Value extends string> {
  title: string;
  message?: string;
  /** The first one is the default, unless they have icons, which make them a menu. */
  choices: readonly {
    value: Value;
    label: string;
    icon?: keyof typeof MaterialCommunityIcons.glyphMap;
    isDestructive?: boolean;
  }[];
  cancelLabel?: string;
}

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MessageAction {
  label: string;
  onPress: () => unknown;
  /** Replaces the default time that the action stays available once the text has been read. */
  timeoutMs?: number;
}

export interface Feedback {
  showMessage: (text: string, action?: MessageAction) => void;
  showError: (error: unknown) => void;
  /** Resolves to null when the dialog is cancelled. */
  requestChoice: <Value extends string>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}
