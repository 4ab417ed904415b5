import { useAppSelector } from '../store/core/hooks.ts';
import { selectRecord } from '../store/records/recordSelectors.ts';

export function usePropertyName(propertyId: string): string {
  return useAppSelector((state) => selectRecord(state, 'property', propertyId)?.name ?? '');
}
