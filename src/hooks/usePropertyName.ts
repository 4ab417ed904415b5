import { useAppSelector } from '../store/hooks.ts';
import { selectRecord } from '../store/recordSelectors.ts';

export function usePropertyName(propertyId: string): string {
  return useAppSelector((state) => selectRecord(state, 'property', propertyId)?.name ?? '');
}
