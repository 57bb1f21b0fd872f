import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { t, type TextKey } from '../i18n';
import { AdvisoryScreen } from '../screens/AdvisoryScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DayScreen } from '../screens/DayScreen';
import { ForecastScreen } from '../screens/ForecastScreen';
import { HazardDetailScreen } from '../screens/HazardDetailScreen';
import { HazardFormScreen } from '../screens/HazardFormScreen';
import { HazardsScreen } from '../screens/HazardsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LaunchDetailScreen } from '../screens/LaunchDetailScreen';
import { LaunchFormScreen } from '../screens/LaunchFormScreen';
import { LaunchPointsScreen } from '../screens/LaunchPointsScreen';
import { MyContributionsScreen } from '../screens/MyContributionsScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { RulesScreen } from '../screens/RulesScreen';
import { SafetyScreen } from '../screens/SafetyScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TidesScreen } from '../screens/TidesScreen';
import { Icon, type IconName } from '../ui/Icon';

function tab(title: TextKey, icon: IconName): () => BottomTabNavigationOptions {
  return () => ({ title: t(title), tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} /> });
}

function titled(title: TextKey): () => { title: string } {
  return () => ({ title: t(title) });
}

function formOptions(adding: TextKey, editing: TextKey) {
  return ({ route }: { route: { params?: object } }) => ({
    title: t(route.params ? editing : adding),
    // iOS's long-press menu would leave without asking about unsaved changes.
    headerBackButtonMenuEnabled: false,
  });
}

export const TAB_SCREENS = {
  Home: { screen: HomeScreen, options: tab('home.tab', 'weather-windy') },
  Launches: { screen: LaunchPointsScreen, options: tab('launches.tab', 'kayaking') },
  Hazards: { screen: HazardsScreen, options: tab('hazards.tab', 'map-marker-alert-outline') },
  Rules: { screen: RulesScreen, options: tab('rules.title', 'scale-balance') },
  Settings: { screen: SettingsScreen, options: tab('settings.title', 'cog-outline') },
};

export const STACK_SCREENS = {
  Advisory: { screen: AdvisoryScreen, options: titled('advisories.screen') },
  Day: { screen: DayScreen, options: titled('hours.title') },
  Forecast: { screen: ForecastScreen, options: titled('forecast.title') },
  LaunchDetail: { screen: LaunchDetailScreen, options: titled('launches.detailTitle') },
  LaunchForm: { screen: LaunchFormScreen, options: formOptions('launches.add', 'launches.edit') },
  HazardDetail: { screen: HazardDetailScreen, options: titled('hazards.detailTitle') },
  HazardForm: { screen: HazardFormScreen, options: formOptions('hazards.add', 'hazards.edit') },
  SignIn: { screen: SignInScreen, options: titled('account.signIn') },
  MyContributions: { screen: MyContributionsScreen, options: titled('account.contributions') },
  Tides: { screen: TidesScreen, options: titled('tides.title') },
  Safety: { screen: SafetyScreen, options: titled('settings.safety') },
  Credits: { screen: CreditsScreen, options: titled('credits.title') },
  Paywall: { screen: PaywallScreen, options: titled('paywall.title') },
  Search: { screen: SearchScreen, options: titled('search.title') },
};
