import { HomeScreen } from '../../screens/HomeScreen';
import { tab } from '../options';

export const badgeTabs = {
  Home: { screen: HomeScreen, options: tab('home.tab', 'weather-windy') },
};

export const badgeScreens = {};
