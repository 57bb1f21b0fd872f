import { t } from '../../i18n';
import { formatClockAndDay, formatDayAndClock, type Local } from '../../i18n/format';
import type { Notice } from '../../lib/badge/notices';

export function endText({ end, isEndKnown }: Notice, { now, zone }: Local): string {
  return isEndKnown ? formatDayAndClock(end, now, zone) : t('advisories.untilNotice');
}

/** A chip's second line: its water, and its start if that is to come, else its end. */
export function noticeDetail(notice: Notice, local: Local): string {
  const { now, zone } = local;
  let when = t('advisories.untilNotice');
  if (notice.isEndKnown) when = t('advisories.until', { time: formatClockAndDay(notice.end, now, zone) });
  if (notice.start > now) when = t('advisories.from', { time: formatClockAndDay(notice.start, now, zone) });
  return [...notice.waters, when].join(' · ');
}

/** NWS wraps its text for a teleprinter. Paragraphs and list items keep their own lines. */
export function unwrap(text: string): string {
  return text.trim().replace(/(?<!\n)\n(?![\n*-])/g, ' ');
}
