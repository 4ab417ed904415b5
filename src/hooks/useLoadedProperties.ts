import { useEffect, useMemo, useState } from 'react';

import type { PropertyScope } from '../services/sync/state/propertyRetention.ts';
import { useAppDispatch, useAppSelector } from '../store/core/hooks.ts';
import { loadProperties, retainProperties, selectIsScopeLoaded } from '../store/records/propertyLoading.ts';

interface LoadStatus {
  isLoaded: boolean;
  /** Null unless reading the storage failed. */
  error: unknown;
  retryLoad: () => void;
}

/** Loads the records of `requestedScope`, and keeps them in the state while the component is mounted. */
export function useLoadedProperties(requestedScope: PropertyScope): LoadStatus {
  const dispatch = useAppDispatch();
  const scopeText = JSON.stringify(requestedScope);
  const scope = useMemo(() => JSON.parse(scopeText) as PropertyScope, [scopeText]);
  const isLoaded = useAppSelector((state) => selectIsScopeLoaded(state, scope));
  const [error, setError] = useState<unknown>(null);

  useEffect(() => dispatch(retainProperties(scope)), [dispatch, scope]);
  useEffect(() => {
    if (!isLoaded && !error) dispatch(loadProperties(scope)).catch(setError);
  }, [dispatch, scope, isLoaded, error]);

  return { isLoaded, error, retryLoad: () => setError(null) };
}
