import { useColorScheme } from './colorScheme';
import { DARK, LIGHT, type Palette } from './tokens';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
