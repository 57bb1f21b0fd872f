import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { useOutlook } from '../../hooks/useOutlook';
import { t } from '../../i18n';
import { formatDayAndClock } from '../../i18n/format';
import type { Place } from '../../store/place';
import { Blank } from '../../ui/Blank';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { Words } from '../../ui/Words';
import { LevelShape, toneOf } from '../badge/LevelShape';
import { NoConnection } from '../badge/NoConnection';
import { endText, unwrap } from './wording';

type Props = { place: Place; event: string; start: number };

export function AdvisoryDetail({ place, event, start }: Props): ReactElement {
  const local = useLocalTime();
  const { state, notices } = useOutlook(place);
  // Each update has a new id and may have a new start, so follow the event itself.
  const [notice] = notices
    .filter((candidate) => candidate.event === event)
    .sort((a, b) => Math.abs(a.start - start) - Math.abs(b.start - start));
  if (state === 'offline') return <NoConnection testID="advisory.offline" />;
  if (notice === undefined && state === 'checking') return <Spinner />;
  if (notice === undefined) {
    return <Blank icon="bell-off-outline" title={t('advisories.gone')} body={t('advisories.goneBody')} />;
  }

  const facts = [
    { id: 'severity', value: notice.severity },
    { id: 'starts', value: formatDayAndClock(notice.start, local.now, local.zone) },
    { id: 'ends', value: endText(notice, local) },
    { id: 'water', value: notice.waters.join('; ') },
  ] as const;
  const texts = new Map(notice.messages.map((message) => [`${message.description} ${message.instruction}`, message]));
  return (
    <>
      <Panel tone={toneOf(notice.level)}>
        <LevelShape level={notice.level} size={32} />
        <Words kind="value" role="heading" aria-level={2}>
          {notice.event}
        </Words>
        {facts
          .filter(({ value }) => value !== '')
          .map(({ id, value }) => (
            <View key={id} accessible>
              <Words kind="label" muted>
                {t(`advisories.${id}`)}
              </Words>
              <Words kind="strong" testID={`advisory.${id}`}>
                {value}
              </Words>
            </View>
          ))}
      </Panel>
      {[...texts.values()].map(({ id, headline, description, instruction }) => (
        <Panel key={id} testID="advisory.text">
          <Words kind="strong">{headline ?? notice.event}</Words>
          {description !== null && <Words>{unwrap(description)}</Words>}
          {instruction !== null && <Words>{unwrap(instruction)}</Words>}
        </Panel>
      ))}
      <Words kind="caption" muted>
        {`${t('advisories.source')} ${local.isPhoneZone ? t('time.phoneZone') : ''}`.trim()}
      </Words>
    </>
  );
}
