import { AdvisoryScreen } from '../../screens/AdvisoryScreen';
import { DayScreen } from '../../screens/DayScreen';
import { ForecastScreen } from '../../screens/ForecastScreen';
import { HomeScreen } from '../../screens/HomeScreen';
import { tab, titled } from '../options';

export const badgeTabs = {
  Home: { screen: HomeScreen, options: tab('home.tab', 'weather-windy') },
};

export const badgeScreens = {
  Advisory: { screen: AdvisoryScreen, options: titled('advisories.screen') },
  Day: { screen: DayScreen, options: titled('hours.title') },
  Forecast: { screen: ForecastScreen, options: titled('forecast.title') },
};
