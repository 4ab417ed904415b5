import { expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';

import { useGeometryFeatures } from './useGeometryFeatures.ts';

test('the features keep their identity until a geometry is replaced', () => {
  const [first, second] = [24, 25].map((longitude) => ({ type: 'Point' as const, coordinates: [longitude, 60] }));
  const { result, rerender } = renderHook(useGeometryFeatures, { initialProps: [first] });
  const initialFeatures = result.current;

  rerender([first]);
  expect(result.current).toBe(initialFeatures);
  rerender([second]);
  expect(result.current.features).toMatchObject([{ geometry: second }]);
});
