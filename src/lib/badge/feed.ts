import type { Advisory, Feed } from '../weather/model';

export type FeedReply = {
  live: Advisory[];
  /** Messages that others in the reply cancel or replace. */
  replacedIds: string[];
  /** Hazards that the reply has news of, be it an update or a cancellation. */
  hazardIds: string[];
  /** False if an entry could not be read. */
  isWhole: boolean;
};

/** The feed flickers, so an advisory stays until it ends, is withdrawn, or is absent from two whole replies in a row. */
export function absorbReply(seen: Feed['seen'], reply: FeedReply, now: number): Feed['seen'] {
  const [replaced, hazards] = [new Set(reply.replacedIds), new Set(reply.hazardIds)];
  const listed = new Map(reply.live.map((advisory) => [advisory.id, advisory]));
  const lingering = seen
    .filter(({ advisory }) => !listed.has(advisory.id) && !advisory.hazardIds.some((id) => hazards.has(id)))
    .filter(({ wasAbsent }) => !(wasAbsent && reply.isWhole))
    .map(({ advisory }) => ({ advisory, wasAbsent: reply.isWhole }));
  const present = [...listed.values()].map((advisory) => ({ advisory, wasAbsent: false }));
  return [...present, ...lingering].filter(
    ({ advisory }) => !replaced.has(advisory.id) && (advisory.ends ?? Infinity) > now,
  );
}
