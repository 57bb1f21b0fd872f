import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatDistance, formatStamp, type Local } from '../../i18n/format';
import type { Saved } from '../../lib/loading/slot';
import type { ConditionsView } from '../../store/conditions';
import { RADIUS, SPACE } from '../../theme/tokens';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';
import { AppText } from '../../ui/AppText';

type Props = { view: ConditionsView; saved: Saved };

export function savedText({ because, loadedAt }: Saved, { now, timeZone }: Local): string {
  return t(`saved.${because}`, { when: formatStamp(loadedAt, now, timeZone) });
}

/** Whether all that is on the page was saved, so that one banner dates it. */
export function isUnderBanner({ savedElsewhere }: ConditionsView, { because }: Saved): boolean {
  return because === 'offline' || savedElsewhere !== null;
}

/** Dates the saved data on show, and names its place if that is not where the user is. */
export function StaleBanner({ view: { savedElsewhere, place, site }, saved }: Props): ReactElement {
  const local = useLocalTime();
  const name = place.name ?? site?.name ?? t('search.unnamed');
  return (
    <Panel tone="neutral" style={styles.banner}>
      <IconLine icon="cloud-off-outline" kind="captionStrong" text={savedText(saved, local)} testID="stale.banner">
        {savedElsewhere !== null && (
          <AppText kind="captionStrong" testID="stale.place">
            {savedElsewhere.miles === null
              ? t('saved.elsewhereNoFix', { name })
              : t('saved.elsewhere', { name, distance: formatDistance(savedElsewhere.miles, local.units) })}
          </AppText>
        )}
      </IconLine>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
});
