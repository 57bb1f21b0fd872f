import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { useSavedSource } from '../../hooks/useSavedSource';
import { t } from '../../i18n';
import { formatStamp } from '../../i18n/format';
import type { Source } from '../../store/conditions/state';
import { RADIUS, SPACE } from '../../theme/tokens';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';

type Props = { source: Source };

/** Dates a source's saved value while that is what is on show. */
export function StaleBanner({ source }: Props): ReactElement | null {
  const { now, zone } = useLocalTime();
  const saved = useSavedSource(source);
  if (saved === null) return null;
  const text = t(`saved.${saved.because}`, { when: formatStamp(saved.loadedAt, now, zone) });
  return (
    <Panel tone="neutral" style={styles.banner}>
      <IconLine icon="cloud-off-outline" kind="captionStrong" text={text} testID="stale.banner" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
});
