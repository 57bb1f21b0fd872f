import * as v from 'valibot';

import type { FeedReply } from '../../../lib/badge/feed';
import type { Advisory } from '../../../lib/weather/model';
import { readReply } from '../../http';
import { readable } from '../../replyParts';
import { Features, Instant, Name, orNull } from './values';

const Drill = v.object({ properties: v.object({ status: v.picklist(['Exercise', 'System', 'Test', 'Draft']) }) });

const Text = orNull(v.string());
const Time = v.nullish(Instant, null);

const MessageSchema = v.pipe(
  v.object({
    properties: v.object({
      status: v.literal('Actual'),
      id: Name,
      event: Name,
      messageType: Text,
      urgency: Text,
      severity: Text,
      effective: Time,
      onset: Time,
      ends: Time,
      expires: Time,
      headline: Text,
      description: Text,
      instruction: Text,
      references: orNull(v.array(v.object({ identifier: v.string() }))),
      parameters: orNull(v.object({ VTEC: v.array(v.string()) })),
    }),
  }),
  v.transform(({ properties }) => ({ ...properties, start: properties.onset ?? properties.effective ?? NaN })),
  v.check(({ start }) => !Number.isNaN(start)),
);
type Message = v.InferOutput<typeof MessageSchema>;

/** "/O.CAN.KOKX.SC.Y.0100.…/" is an action, CAN, on the hazard KOKX.SC.Y.0100. */
function codesIn({ parameters, start, ends }: Message): { isEnded: boolean; hazardId: string }[] {
  // Word that a hazard has expired can be sent after its end, and must not start it afresh.
  const isOver = ends !== null && ends <= start;
  return (parameters?.VTEC ?? []).flatMap((code) => {
    const [, action, hazardId] = /\.([A-Z]{3})\.(\w{4}\.\w\w\.\w\.\d{4})\./.exec(code) ?? [];
    const isEnded = action === 'CAN' || action === 'UPG' || (action === 'EXP' && isOver);
    return hazardId === undefined ? [] : [{ isEnded, hazardId }];
  });
}

/** Cancellations mostly come as plain alerts. The code outranks "Past", which also marks a warning's last minutes. */
function isCancellation(message: Message): boolean {
  if (message.messageType === 'Cancel') return true;
  const codes = codesIn(message);
  return codes.length > 0 ? codes.every(({ isEnded }) => isEnded) : message.urgency === 'Past';
}

function toAdvisory(message: Message): Advisory {
  const { id, event, start, expires, headline, description, instruction } = message;
  return {
    id,
    event,
    start,
    expires,
    headline,
    description,
    instruction,
    severity: message.severity ?? 'Unknown',
    hazardIds: codesIn(message).map(({ hazardId }) => hazardId),
    // An end that is not after the start says nothing, and would hide the advisory.
    ends: (message.ends ?? start) > start ? message.ends : null,
  };
}

export function parseAlerts(reply: unknown): FeedReply {
  const entries = readReply(Features, reply).features.filter((entry) => !v.is(Drill, entry));
  const messages = readable(MessageSchema, entries);
  return {
    live: messages.filter((message) => !isCancellation(message)).map(toAdvisory),
    replacedIds: messages.flatMap(({ id, references }) =>
      (references ?? []).map(({ identifier }) => identifier).filter((identifier) => identifier !== id),
    ),
    hazardIds: messages.flatMap(codesIn).map(({ hazardId }) => hazardId),
    isWhole: messages.length === entries.length,
  };
}
