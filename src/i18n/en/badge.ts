export const badgeStrings = {
  home: { tab: 'Home', title: 'Today' },
};
