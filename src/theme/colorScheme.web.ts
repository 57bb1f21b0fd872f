import { Appearance, type ColorSchemeName } from 'react-native';
import { create } from 'zustand';

// With react-native-web's own hook, a component that mounts while the scheme changes keeps the old one.
const useScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ colorScheme }));

export function useColorScheme(): ColorSchemeName | null | undefined {
  return useScheme((state) => state.colorScheme);
}
