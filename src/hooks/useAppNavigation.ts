import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from '../navigation/types.ts';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** Returns a function that goes back to the Map when one is in the stack, and opens one otherwise. */
export function useOpenMap(): (params: StackParams['Map']) => void {
  const navigation = useAppNavigation();
  return (params) => navigation.navigate('Map', params, { pop: true });
}
