import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { BackButton } from './BackButton';
import { badgeScreens, badgeTabs } from './routes/badge';
import { communityScreens, communityTabs } from './routes/community';
import { paidScreens } from './routes/paid';
import { referenceScreens, referenceTabs } from './routes/reference';
import { TabBar } from './TabBar';

const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { ...badgeTabs, ...communityTabs, ...referenceTabs },
});

const stack = createNativeStackNavigator({
  screenOptions: {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerLeft: Platform.OS === 'web' ? () => <BackButton /> : undefined,
  },
  screens: {
    Tabs: { screen: tabs, options: { headerShown: false } },
    ...badgeScreens,
    ...communityScreens,
    ...referenceScreens,
    ...paidScreens,
  },
});

export const Routes = createStaticNavigation(stack);

// Types `useNavigation()` in the layers below without their importing this one.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StaticParamList<typeof stack> {}
  }
}
