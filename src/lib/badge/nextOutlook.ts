// The step from what is on show to what is shown next, so that no order of replies can flash a better color.
import type { Outlook } from './outlook';
import { isPlaceGap, type Level, worstLevel } from './rules';

// A card with no color promises less than Yellow, and warns less than Red.
const RANK = { green: 0, yellow: 1, none: 2, red: 3 };

const rank = (level: Level | null): number => RANK[level ?? 'none'];
export const levelOf = (outlook: Outlook): Level | null => (outlook.state === 'judged' ? outlook.today.level : null);

/** The color that the replies so far call for, leaving aside the checks that have yet to pass. */
function levelSoFar(outlook: Outlook): Level | null {
  if (outlook.state !== 'judged' || outlook.today.level === null) return null;
  const news = outlook.today.findings.filter((each) => each.kind !== 'gap' || isPlaceGap(each.gap));
  return worstLevel(news.map(({ level }) => level));
}

/** Whether `latest` has bad news that the day's color does not show: a Red advisory, a worse hour or a caution. */
function addsBadNews(shown: Outlook, latest: Outlook): boolean {
  const reds = ({ advisories }: Outlook): number => advisories.filter(({ level }) => level === 'red').length;
  if (shown.state !== latest.state || reds(latest) > reds(shown)) return true;
  if (shown.state !== 'judged' || latest.state !== 'judged') return false;
  const hasWorseHour = latest.today.hours.some(
    ({ level }, index) => rank(level) > rank(shown.today.hours[index]?.level ?? null),
  );
  const gained = (name: 'coldWater' | 'river'): boolean => !!latest.evidence[name] && !shown.evidence[name];
  return hasWorseHour || gained('coldWater') || gained('river');
}

/**
 * Red shows as soon as it is known, and Green and Yellow wait for every check.
 * While a reload runs, the card keeps what it was showing, and can only worsen.
 */
export function nextOutlook(shown: Outlook | undefined, latest: Outlook, isReloading: boolean): Outlook {
  const checking: Outlook = { state: 'checking', advisories: latest.advisories };
  const isAwaited = latest.state === 'judged' && latest.evidence.gaps.includes('checking');
  const candidate = isAwaited && levelOf(latest) !== 'red' ? checking : latest;
  if (!isReloading) return candidate;

  const before = shown === undefined || shown.state === 'offline' ? checking : shown;
  // A saved badge stands on its own checks, so it stays until the live one is whole, unless that is already worse.
  const isComingLive = before.state === 'judged' && before.saved !== null && latest.state === 'judged' && !latest.saved;
  const change = rank(isComingLive ? levelSoFar(latest) : levelOf(candidate)) - rank(levelOf(before));
  if (change > 0) return candidate;
  // What was judged for an earlier minute may no longer be true.
  const isExpired =
    before.state === 'judged' && latest.state === 'judged' && before.evidence.now !== latest.evidence.now;
  if (change === 0 && (isExpired || (!isComingLive && addsBadNews(before, candidate)))) return candidate;
  return isExpired ? checking : before;
}
