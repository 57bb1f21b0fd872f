import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { BackButton } from './BackButton';
import { STACK_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: TAB_SCREENS,
});

const stack = createNativeStackNavigator({
  screenOptions: {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerLeft: Platform.OS === 'web' ? () => <BackButton /> : undefined,
  },
  screens: {
    Tabs: { screen: tabs, options: { headerShown: false } },
    ...STACK_SCREENS,
  },
});

export const Routes = createStaticNavigation(stack);

// Gives `useNavigation()` its types, so that screens need not import this file.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StaticParamList<typeof stack> {}
  }
}
