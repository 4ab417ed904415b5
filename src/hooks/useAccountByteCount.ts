import { useAppDispatch, useAppSelector } from '../store/core/hooks.ts';
import { selectAccountDirectory } from '../store/core/sessionSelectors.ts';
import { getStoredByteCount } from '../store/session/sessionThunks.ts';
import { useByteCount } from './useByteCount.ts';

/** The size of the account's files, records, queue and drafts; undefined until the files are measured. */
export function useAccountByteCount(): number | undefined {
  const dispatch = useAppDispatch();
  // A pull changes the manifests, and so renders the new size.
  useAppSelector(({ data }) => data.manifests);
  const fileByteCount = useByteCount(useAppSelector(selectAccountDirectory));
  return fileByteCount === undefined ? undefined : fileByteCount + dispatch(getStoredByteCount());
}
