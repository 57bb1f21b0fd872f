import { useWindowDimensions } from 'react-native';

/** `wanted` is the reader's text size; `toApply` is the part of it that the platform leaves to us. */
export function useTextScale(): { wanted: number; toApply: number } {
  return { wanted: useWindowDimensions().fontScale, toApply: 1 };
}
