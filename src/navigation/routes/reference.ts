import { CreditsScreen } from '../../screens/CreditsScreen';
import { RulesScreen } from '../../screens/RulesScreen';
import { SafetyScreen } from '../../screens/SafetyScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { tab, titled } from '../options';

export const referenceTabs = {
  Rules: { screen: RulesScreen, options: tab('rules.title', 'scale-balance') },
  Settings: { screen: SettingsScreen, options: tab('settings.title', 'cog-outline') },
};

export const referenceScreens = {
  Safety: { screen: SafetyScreen, options: titled('settings.safety') },
  Credits: { screen: CreditsScreen, options: titled('credits.title') },
};
