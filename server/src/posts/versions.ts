// Which of two saves to the same post wins.
import type { SaveStamp } from '@paddling/contract';

import { Refusal } from '../failures';
import type { Post, PostKind } from './kinds';

/** What a save says about its own history. A client that sends neither always overwrites. */
export type Origin = { version?: number; stamp?: SaveStamp };

export function isLastWriter(post: Post, { stamp }: Origin): boolean {
  return post.writer === stamp?.writer;
}

/** True for a save that arrives after a later one from the same writer, or arrives twice. */
export function isSuperseded(post: Post, { stamp }: Origin): boolean {
  return post.writer === stamp?.writer && stamp.sequence <= post.sequence;
}

/**
 * Refuses a save made from an older version. The last writer is exempt: it cannot know whether a save that it canceled
 * went through and raised the version.
 */
export function refuseIfStale(kind: PostKind, post: Post, origin: Origin): void {
  if (origin.version === undefined || origin.version === post.version || isLastWriter(post, origin)) return;
  throw new Refusal('conflict', `This ${kind.name} has been changed elsewhere since you opened it.`);
}

/** The columns to set when a save is applied. */
export function nextVersion(current: number, { stamp }: Origin): Pick<Post, 'version' | 'writer' | 'sequence'> {
  return { version: current + 1, writer: stamp?.writer ?? null, sequence: stamp?.sequence ?? 0 };
}
