import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClockAndDay, unbroken } from '../../i18n/format';
import type { ConditionsView } from '../../store/conditions';
import { EmptyView } from '../../ui/EmptyView';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { AppText } from '../../ui/AppText';
import { LevelShape, toneOf } from '../badge/LevelShape';
import { SourceNote } from '../sources/SourceStates';
import { isUnderBanner, StaleBanner } from '../sources/StaleBanner';

type Props = { view: ConditionsView; event: string; start: number; isElsewhere: boolean };

/** NWS wraps its text for a teleprinter. Paragraphs and list items keep their own lines. */
function unwrap(text: string): string {
  return text.trim().replace(/(?<!\n)\n(?![\n*-])/g, ' ');
}

export function AdvisoryDetail({ view, event, start, isElsewhere }: Props): ReactElement {
  const local = useLocalTime();
  const { state, advisories } = view.outlook;
  const clock = (instant: number): string => formatClockAndDay(instant, local.now, local.timeZone);
  const status = view.sources.advisories;
  // Each update has a new id and may have a new start, so follow the event itself.
  const [advisory] = advisories
    .filter((candidate) => candidate.event === event)
    .sort(
      (a, b) =>
        Number(a.isElsewhere !== isElsewhere) - Number(b.isElsewhere !== isElsewhere) ||
        Math.abs(a.start - start) - Math.abs(b.start - start),
    );
  if (advisory === undefined && state === 'checking') return <Spinner />;
  const note = (
    <SourceNote view={view} source="advisories" title={t('advisories.title')} loading={t('advisories.checking')} />
  );
  if (advisory === undefined) {
    const isListed = 'value' in status && status.value.heldAlerts.some(({ alert }) => alert.event === event);
    const title = t(isListed ? 'advisories.ended' : 'advisories.gone');
    return (
      <>
        {note}
        <EmptyView icon="bell-off-outline" title={title} body={t('advisories.goneBody')} />
      </>
    );
  }

  // A flood counts from when it was sent, which can be long before the start that NWS gives it.
  const givenStart = Math.min(...advisory.alerts.map((alert) => alert.start));
  const facts = [
    { id: 'severity', value: advisory.severity },
    { id: 'starts', value: t('advisories.from', { from: clock(givenStart) }) },
    {
      id: 'ends',
      value: advisory.isEndKnown ? t('advisories.until', { until: clock(advisory.end) }) : t('advisories.untilNotice'),
    },
    { id: 'counts', value: givenStart > local.now && advisory.start < givenStart ? t('advisories.countsNow') : '' },
    { id: 'water', value: advisory.waters.join('; ') },
    { id: 'where', value: advisory.isElsewhere ? t('advisories.elsewhereInFull') : '' },
  ] as const;
  const texts = new Map(advisory.alerts.map((alert) => [`${alert.description} ${alert.instruction}`, alert]));
  return (
    <>
      {status.state === 'saved' && isUnderBanner(view, status) && <StaleBanner view={view} saved={status} />}
      {note}
      <Panel tone={toneOf(advisory.level)}>
        <LevelShape level={advisory.level} size={32} />
        <AppText kind="value" role="heading" aria-level={2}>
          {advisory.event}
        </AppText>
        {facts
          .filter(({ value }) => value !== '')
          .map(({ id, value }) => (
            <View key={id} accessible>
              <AppText kind="label" muted>
                {t(`advisories.${id}`)}
              </AppText>
              <AppText kind="strong" testID={`advisory.${id}`}>
                {unbroken(value)}
              </AppText>
            </View>
          ))}
      </Panel>
      {[...texts.values()].map(({ id, headline, description, instruction }) => (
        <Panel key={id} testID="advisory.text">
          <AppText kind="strong">{headline ?? advisory.event}</AppText>
          {description !== null && <AppText>{unwrap(description)}</AppText>}
          {instruction !== null && <AppText>{unwrap(instruction)}</AppText>}
        </Panel>
      ))}
      <AppText kind="caption" muted>
        {`${t('advisories.source')} ${local.isPhoneTimeZone ? t('time.phoneTimeZone') : ''}`.trim()}
      </AppText>
    </>
  );
}
