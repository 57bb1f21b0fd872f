import { PaywallScreen } from '../../screens/PaywallScreen';
import { SearchScreen } from '../../screens/SearchScreen';
import { titled } from '../options';

export const paidScreens = {
  Paywall: { screen: PaywallScreen, options: titled('paywall.title') },
  Search: { screen: SearchScreen, options: titled('search.title') },
};
