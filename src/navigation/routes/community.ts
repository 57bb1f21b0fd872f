import { t, type TextKey } from '../../i18n';
import { HazardDetailScreen } from '../../screens/HazardDetailScreen';
import { HazardFormScreen } from '../../screens/HazardFormScreen';
import { HazardsScreen } from '../../screens/HazardsScreen';
import { LaunchDetailScreen } from '../../screens/LaunchDetailScreen';
import { LaunchFormScreen } from '../../screens/LaunchFormScreen';
import { LaunchPointsScreen } from '../../screens/LaunchPointsScreen';
import { MyContributionsScreen } from '../../screens/MyContributionsScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { tab, titled } from '../options';

function formOptions(adding: TextKey, editing: TextKey) {
  return ({ route }: { route: { params?: object } }) => ({
    title: t(route.params ? editing : adding),
    // iOS's long-press menu would leave without asking about unsaved changes.
    headerBackButtonMenuEnabled: false,
  });
}

export const communityTabs = {
  Launches: { screen: LaunchPointsScreen, options: tab('launches.tab', 'kayaking') },
  Hazards: { screen: HazardsScreen, options: tab('hazards.tab', 'map-marker-alert-outline') },
};

export const communityScreens = {
  LaunchDetail: { screen: LaunchDetailScreen, options: titled('launches.detailTitle') },
  LaunchForm: { screen: LaunchFormScreen, options: formOptions('launches.add', 'launches.edit') },
  HazardDetail: { screen: HazardDetailScreen, options: titled('hazards.detailTitle') },
  HazardForm: { screen: HazardFormScreen, options: formOptions('hazards.add', 'hazards.edit') },
  SignIn: { screen: SignInScreen, options: titled('account.signIn') },
  MyContributions: { screen: MyContributionsScreen, options: titled('account.contributions') },
};
