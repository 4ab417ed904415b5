import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from './useServices.ts';

/**
 * The size of the FileStore `directory`, or the free space when it is null. It is measured again when the screen gains
 * focus or `revision` changes, and is undefined until then.
 */
export function useByteCount(directory: string | null, revision?: unknown): number | undefined {
  const { files, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const [byteCount, setByteCount] = useState<number>();
  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    (directory === null ? files.getFreeSpaceBytes() : files.getDirectorySizeBytes(directory)).then(
      (measuredCount) => isCurrent && setByteCount(measuredCount),
      crashReporter.recordError,
    );
    return () => {
      isCurrent = false;
    };
  }, [files, crashReporter, directory, revision, isFocused]);
  return byteCount;
}
