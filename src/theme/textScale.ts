import { useWindowDimensions } from 'react-native';

/** `wanted` is the user's text scale. `toApply` is what the app must apply itself, where the platform does not. */
export function useTextScale(): { wanted: number; toApply: number } {
  return { wanted: useWindowDimensions().fontScale, toApply: 1 };
}
