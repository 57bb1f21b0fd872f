import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, Text } from 'react-native';

import { t } from '../../i18n';
import type { Point } from '../../lib/geo/point';
import { forecastPageUrl } from '../../services/addresses';
import type { ConditionsView } from '../../store/conditions';
import { usePalette } from '../../theme/usePalette';
import { Tappable } from '../../ui/Tappable';
import { AppText } from '../../ui/AppText';
import { BadgeCard } from '../badge/BadgeCard';
import { HoursCards } from '../forecast/HoursCard';
import { showWebPage } from '../links/WebLink';
import { StaleBanner } from '../sources/StaleBanner';
import { DetailRows } from './DetailRows';
import { Readings } from './Readings';

const VerifyLine = memo(function VerifyLine({ point }: { point: Point }): ReactElement {
  const { primary } = usePalette();
  const link = t('home.nws');
  const [before, after] = t('home.verify', { link }).split(link);
  return (
    <Tappable
      role="link"
      accessibilityHint={t('common.opensBrowser')}
      onPress={() => showWebPage(forecastPageUrl(point))}
      testID="home.verify"
    >
      <AppText kind="caption" muted>
        {before}
        <Text style={[styles.link, { color: primary }]}>{link}</Text>
        {after}
      </AppText>
    </Tappable>
  );
});

export function HomeCards({ view }: { view: ConditionsView }): ReactElement {
  const { outlook, waterTemp, sources } = view;
  // The first draw leaves out what is under the badge, so that the verdict shows sooner.
  // After that the readings and bars use the badge's own view, so that they always agree with it.
  const lagging = useDeferredValue<ConditionsView | null>(view, null);
  const hasSettled = outlook.state !== 'checking' && lagging !== null && lagging.outlook.state !== 'checking';
  const judged = outlook.state === 'judged' ? outlook : null;
  const isWaterLoading = sources.water.state === 'loading' || sources.thermometer.state === 'loading';
  return (
    <>
      {judged?.saved && <StaleBanner view={view} saved={judged.saved} />}
      <BadgeCard view={view} />
      {hasSettled && <Readings hour={judged?.today.hours[0]} waterTemp={waterTemp} isWaterLoading={isWaterLoading} />}
      {hasSettled && judged !== null && !judged.today.gaps.includes('checking') && <HoursCards judged={judged} />}
      <VerifyLine point={view.place.point} />
      {lagging !== null && <DetailRows view={view} lagging={lagging} />}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
