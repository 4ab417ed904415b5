import { useRoute } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import type { DraftRoute } from '../services/storage/storageFormat.ts';
import { deleteDraft, selectDraft, writeDraft } from '../store/drafts.ts';
import { useAppStore } from '../store/hooks.ts';
import { reportFailure } from '../store/reportFailure.ts';

interface DraftOptions {
  key: string;
  /** Shown in the list of unfinished drafts. */
  title: string;
  /** Reopens the draft. Defaults to the current route. */
  route?: DraftRoute;
}

interface DraftControls<Value> {
  /** The stored value when the component mounted or `key` last changed. */
  draft: Value | undefined;
  /** Cheap enough for every keystroke: writes are coalesced, and the caller is not rendered again. */
  saveDraft: (value: Value) => Promise<void>;
  clearDraft: () => Promise<void>;
}

export function useDraft<Value>({ key, title, route }: DraftOptions): DraftControls<Value> {
  const store = useAppStore();
  const currentRoute = useRoute();
  const { name, params } = route ?? currentRoute;
  // The ref keeps saveDraft's identity stable when `title` or `route` changes.
  const descriptionRef = useRef({ title, route: { name, params } });
  useLayoutEffect(() => {
    descriptionRef.current = { title, route: { name, params } };
  });

  const draft = useMemo(() => selectDraft<Value>(store.getState(), key)?.value, [store, key]);
  const saveDraft = useCallback(
    (value: Value) => store.dispatch(reportFailure(writeDraft({ key, value, ...descriptionRef.current }))),
    [store, key],
  );
  const clearDraft = useCallback(() => store.dispatch(reportFailure(deleteDraft(key))), [store, key]);
  return { draft, saveDraft, clearDraft };
}
