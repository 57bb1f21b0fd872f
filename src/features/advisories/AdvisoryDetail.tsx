import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClockAndDay } from '../../i18n/format';
import type { ConditionsView } from '../../store/conditions';
import { EmptyView } from '../../ui/EmptyView';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { AppText } from '../../ui/AppText';
import { LevelShape, toneOf } from '../badge/LevelShape';
import { SourceNote } from '../sources/SourceStates';
import { StaleBanner } from '../sources/StaleBanner';

type Props = { view: ConditionsView; event: string; start: number };

/** NWS wraps its text for a teleprinter. Paragraphs and list items keep their own lines. */
function unwrap(text: string): string {
  return text.trim().replace(/(?<!\n)\n(?![\n*-])/g, ' ');
}

export function AdvisoryDetail({ view, event, start }: Props): ReactElement {
  const local = useLocalTime();
  const { state, notices } = view.outlook;
  const status = view.sources.advisories;
  // Each update has a new id and may have a new start, so follow the event itself.
  const [notice] = notices
    .filter((candidate) => candidate.event === event)
    .sort((a, b) => Math.abs(a.start - start) - Math.abs(b.start - start));
  if (notice === undefined && state === 'checking') return <Spinner />;
  if (notice === undefined) {
    return <EmptyView icon="bell-off-outline" title={t('advisories.gone')} body={t('advisories.goneBody')} />;
  }

  const facts = [
    { id: 'severity', value: notice.severity },
    { id: 'starts', value: t('advisories.from', { from: formatClockAndDay(notice.start, local.now, local.zone) }) },
    {
      id: 'ends',
      value: notice.isEndKnown
        ? t('advisories.until', { until: formatClockAndDay(notice.end, local.now, local.zone) })
        : t('advisories.untilNotice'),
    },
    { id: 'water', value: notice.waters.join('; ') },
  ] as const;
  const texts = new Map(notice.messages.map((message) => [`${message.description} ${message.instruction}`, message]));
  return (
    <>
      {status.state === 'saved' && status.because === 'offline' && <StaleBanner view={view} saved={status} />}
      <SourceNote view={view} source="advisories" title={t('advisories.title')} loading={t('advisories.checking')} />
      <Panel tone={toneOf(notice.level)}>
        <LevelShape level={notice.level} size={32} />
        <AppText kind="value" role="heading" aria-level={2}>
          {notice.event}
        </AppText>
        {facts
          .filter(({ value }) => value !== '')
          .map(({ id, value }) => (
            <View key={id} accessible>
              <AppText kind="label" muted>
                {t(`advisories.${id}`)}
              </AppText>
              <AppText kind="strong" testID={`advisory.${id}`}>
                {value}
              </AppText>
            </View>
          ))}
      </Panel>
      {[...texts.values()].map(({ id, headline, description, instruction }) => (
        <Panel key={id} testID="advisory.text">
          <AppText kind="strong">{headline ?? notice.event}</AppText>
          {description !== null && <AppText>{unwrap(description)}</AppText>}
          {instruction !== null && <AppText>{unwrap(instruction)}</AppText>}
        </Panel>
      ))}
      <AppText kind="caption" muted>
        {`${t('advisories.source')} ${local.isPhoneZone ? t('time.phoneZone') : ''}`.trim()}
      </AppText>
    </>
  );
}
