import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import type { Notice } from '../../lib/badge/notices';
import type { Slot } from '../../lib/loading/slot';
import { conditions } from '../../store/conditions';
import { RADIUS, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { Tappable } from '../../ui/Tappable';
import { Unavailable } from '../../ui/Trouble';
import { Words } from '../../ui/Words';
import { LevelShape, toneOf } from '../badge/LevelShape';
import { levelWord } from '../badge/phrases';
import { noticeDetail } from './wording';

function Chip({ notice }: { notice: Notice }): ReactElement {
  const navigation = useNavigation();
  const { tint, solid } = usePalette()[toneOf(notice.level)];
  const detail = noticeDetail(notice, useLocalTime());
  return (
    <Tappable
      aria-label={`${notice.event}, ${levelWord(notice.level)}. ${detail}`}
      onPress={() => navigation.navigate('Advisory', { event: notice.event, start: notice.start })}
      style={[styles.chip, { backgroundColor: tint, borderColor: solid }]}
      testID="advisory.chip"
    >
      <LevelShape level={notice.level} size={24} />
      <View style={styles.words}>
        <Words kind="strong">{notice.event}</Words>
        <Words kind="caption" muted>
          {detail}
        </Words>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

type Props = { notices: Notice[]; check: Slot<unknown>; isOffline: boolean };

export function AdvisoryChips({ notices, check, isOffline }: Props): ReactElement {
  const { pending, failure, loadedAt } = check;
  const isChecking = pending && !isOffline;
  const hasFailed = isOffline ? loadedAt === null : !pending && failure !== null;
  return (
    <Panel title={t('advisories.title')} testID="advisories.card">
      {notices.map((notice) => (
        <Chip key={`${notice.event} ${notice.start}`} notice={notice} />
      ))}
      {isChecking && notices.length === 0 && <Spinner label={t('advisories.checking')} />}
      {hasFailed && (
        <Unavailable
          source={t('advisories.title')}
          onRetry={() => void conditions.retry('advisories')}
          testID="advisories.retry"
        />
      )}
      {!isChecking && !hasFailed && notices.length === 0 && (
        <Words>{t(isOffline ? 'advisories.noneSaved' : 'advisories.none')}</Words>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    padding: SPACE.sm,
  },
  words: { flex: 1 },
});
