import { NavigationContext, useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, type ReactElement, useContext, useEffect, useId, useLayoutEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext.ts';
import { type Message, MessageBar } from './MessageBar.tsx';

/** A screen that closes within this time of a message has reported its result, which the next screen then shows. */
const HANDOVER_TIMEOUT_MS = 500;

export interface MessageState {
  message: Message | null;
  dismissMessage: () => void;
  /** The most recently registered slot. */
  activeSlotId: string | undefined;
  /** Returns the function that removes the slot. */
  registerSlot: (slotId: string) => () => void;
}

export const MessageContext = createContext<MessageState | null>(null);

interface MessageSlotProps {
  style?: StyleProp<ViewStyle>;
}

function ScreenMessageSlot({ style }: MessageSlotProps): ReactElement | null {
  const { message, dismissMessage, activeSlotId, registerSlot } = useRequiredContext(
    MessageContext,
    'FeedbackProvider',
  );
  const slotId = useId();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isActive = slotId === activeSlotId;
  const onLeaveRef = useRef<() => void>(undefined);

  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    const removeSlot = registerSlot(slotId);
    return () => {
      removeSlot();
      if (!navigation.isFocused()) onLeaveRef.current?.();
    };
  }, [isFocused, navigation, registerSlot, slotId]);

  useEffect(() => {
    if (!isActive || !message) return undefined;
    const timer = setTimeout(() => {
      if (navigation.isFocused()) onLeaveRef.current = dismissMessage;
    }, HANDOVER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, message, dismissMessage, navigation]);

  return isActive && message ? <MessageBar message={message} onDismiss={dismissMessage} style={style} /> : null;
}

/** Gives the current message room in a screen's layout, so that it covers nothing, and ends it when the screen is left. */
export function MessageSlot({ style }: MessageSlotProps): ReactElement | null {
  return useContext(NavigationContext) ? <ScreenMessageSlot style={style} /> : null;
}
