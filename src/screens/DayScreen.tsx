import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { summarizeCard } from '../features/badge/cardSummary';
import { noticeKey } from '../features/badge/phrases';
import { summarizeDay } from '../features/badge/summary';
import { AdvisoryLink, DayLines } from '../features/badge/SummaryLines';
import { HourTable } from '../features/forecast/HourTable';
import { useForecastDays, WithForecast } from '../features/forecast/WithForecast';
import { LockedDaysRow } from '../features/paywall/PaywallRows';
import { useLocalTime } from '../hooks/useLocalTime';
import { formatDay } from '../i18n/format';
import { judgeDay } from '../lib/badge/day';
import { overlaps } from '../lib/time/span';
import { daysBetween } from '../lib/time/zone';
import { Page } from '../ui/Page';
import { Panel } from '../ui/Panel';

/** `date` is an instant in the day, so that "Tomorrow" left open overnight becomes "Today". */
type Props = StaticScreenProps<{ date: number }>;

export function DayScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const local = useLocalTime();
  const date = Math.max(route.params.date, local.now);
  const daysAhead = daysBetween(local.now, date, local.zone);
  const isLocked = daysAhead >= useForecastDays();
  const title = formatDay(date, local.now, local.zone);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Page testID="day.screen">
      {isLocked ? (
        <LockedDaysRow />
      ) : (
        <WithForecast>
          {(evidence, view) => {
            const day = judgeDay(evidence, daysAhead);
            const summary = (daysAhead === 0 && summarizeCard(view, local)) || summarizeDay(day, evidence, local);
            const notices = evidence.notices.filter((notice) => overlaps(notice, day.span));
            return (
              <>
                <Panel>
                  <DayLines summary={summary} id="day" />
                  {notices.map((notice) => (
                    <AdvisoryLink
                      key={noticeKey(notice)}
                      notice={notice}
                      local={local}
                      isReason={day.reason?.kind === 'advisory' && day.reason.notice === notice}
                      testID="day.advisory"
                    />
                  ))}
                </Panel>
                <HourTable day={day} evidence={evidence} />
              </>
            );
          }}
        </WithForecast>
      )}
    </Page>
  );
}
