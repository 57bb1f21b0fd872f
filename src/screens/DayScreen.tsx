import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { summarizeCard } from '../features/badge/cardSummary';
import { advisoryKey } from '../features/badge/phrases';
import { summarizeDay } from '../features/badge/summary';
import { AdvisoryLink, DayLines } from '../features/badge/SummaryLines';
import { HourTable } from '../features/forecast/HourTable';
import { useForecastDays, WithForecast } from '../features/forecast/WithForecast';
import { LockedDaysRow } from '../features/paywall/PaywallRows';
import { useLocalTime } from '../hooks/useLocalTime';
import { formatDay } from '../i18n/format';
import { judgeDay } from '../lib/badge/day';
import { overlaps } from '../lib/time/span';
import { daysBetween } from '../lib/time/timeZone';
import { Page } from '../ui/Page';
import { Panel } from '../ui/Panel';

/** `date` is an instant in the day, so that "Tomorrow" left open overnight becomes "Today". */
type Props = StaticScreenProps<{ date: number }>;

export function DayScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const local = useLocalTime();
  const date = Math.max(route.params.date, local.now);
  const daysAhead = daysBetween(local.now, date, local.timeZone);
  const isLocked = daysAhead >= useForecastDays();
  const title = formatDay(date, local.now, local.timeZone);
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
            const advisories = evidence.advisories.filter((advisory) => overlaps(advisory, day.span));
            return (
              <>
                <Panel>
                  <DayLines summary={summary} id="day" />
                  {advisories.map((advisory) => (
                    <AdvisoryLink
                      key={advisoryKey(advisory)}
                      advisory={advisory}
                      local={local}
                      isReason={day.reason?.kind === 'advisory' && day.reason.advisory === advisory}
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
