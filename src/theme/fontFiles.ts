import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { FONT } from './tokens';

/** The fonts that `app.config.ts` embeds in a phone build, for where they must be loaded at run time. */
export const FONT_FILES = {
  [FONT.regular]: Inter_400Regular,
  [FONT.semibold]: Inter_600SemiBold,
  [FONT.bold]: Inter_700Bold,
  [FONT.icons]: MaterialCommunityIcons.font['material-community'],
};
