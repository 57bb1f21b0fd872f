import { CreditsScreen } from '../../screens/CreditsScreen';
import { RulesScreen } from '../../screens/RulesScreen';
import { SafetyScreen } from '../../screens/SafetyScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { TidesScreen } from '../../screens/TidesScreen';
import { tab, titled } from '../options';

export const referenceTabs = {
  Rules: { screen: RulesScreen, options: tab('rules.title', 'scale-balance') },
  Settings: { screen: SettingsScreen, options: tab('settings.title', 'cog-outline') },
};

export const referenceScreens = {
  Tides: { screen: TidesScreen, options: titled('tides.title') },
  Safety: { screen: SafetyScreen, options: titled('settings.safety') },
  Credits: { screen: CreditsScreen, options: titled('credits.title') },
};
