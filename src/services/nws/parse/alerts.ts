import * as v from 'valibot';

import type { Cancellation, FeedReply } from '../../../lib/badge/feed';
import { readReply } from '../../http';
import { readable } from '../../replyParts';
import { convert, featuresSchema, instantSchema, MPH, nameSchema, orNull, outlineSchema } from './values';

const drillSchema = v.object({ properties: v.object({ status: v.picklist(['Exercise', 'System', 'Test', 'Draft']) }) });

const textSchema = orNull(v.string());
const timeSchema = v.nullish(instantSchema, null);
const textsSchema = v.fallback(v.array(v.string()), []);

const messageSchema = v.pipe(
  v.object({
    geometry: outlineSchema,
    properties: v.object({
      status: v.literal('Actual'),
      id: nameSchema,
      event: nameSchema,
      messageType: textSchema,
      urgency: textSchema,
      severity: textSchema,
      sent: orNull(instantSchema),
      effective: timeSchema,
      onset: timeSchema,
      ends: timeSchema,
      expires: timeSchema,
      headline: textSchema,
      description: textSchema,
      instruction: textSchema,
      references: orNull(v.array(v.object({ identifier: v.string() }))),
      areaDesc: textSchema,
      geocode: orNull(v.object({ UGC: textsSchema })),
      parameters: orNull(v.object({ VTEC: textsSchema, maxWindGust: textsSchema, expiredReferences: textsSchema })),
    }),
  }),
  v.transform(({ geometry, properties }) => ({
    ...properties,
    geometry,
    start: properties.onset ?? properties.effective ?? NaN,
  })),
  v.check(({ start }) => !Number.isNaN(start)),
);
type Message = v.InferOutput<typeof messageSchema>;

/** "/O.CAN.KOKX.SC.Y.0100.…/" is an action, CAN, on the hazard KOKX.SC.Y.0100, whose code is SC.Y. */
function codesIn({ parameters, start, ends }: Message): { isEnded: boolean; hazardId: string; code: string }[] {
  // Word that a hazard has expired can be sent after its end, and must not start it afresh.
  const isOver = ends !== null && ends <= start;
  return (parameters?.VTEC ?? []).flatMap((text) => {
    const [, action, hazardId, code = ''] = /\.([A-Z]{3})\.(\w{4}\.(\w\w\.\w)\.\d{4})\./.exec(text) ?? [];
    const isEnded = action === 'CAN' || action === 'UPG' || (action === 'EXP' && isOver);
    return hazardId === undefined ? [] : [{ isEnded, hazardId, code }];
  });
}

/** Cancellations mostly come as plain alerts. The code outranks "Past", which also marks a warning's last minutes. */
function isCancellation(message: Message): boolean {
  if (message.messageType === 'Cancel') return true;
  const codes = codesIn(message);
  return codes.length > 0 ? codes.every(({ isEnded }) => isEnded) : message.urgency === 'Past';
}

/** Two rivers' flood (FL) messages can share a number, so theirs does not identify a hazard. */
function hazardsIn(message: Message): string[] {
  return codesIn(message).flatMap(({ hazardId, code }) => (code.startsWith('FL.') ? [] : hazardId));
}

function referencesIn({ id, references }: Message): string[] {
  return (references ?? []).map(({ identifier }) => identifier).filter((identifier) => identifier !== id);
}

/** The strongest of such as "50 MPH". Marine warnings give theirs in knots. */
function gustIn({ parameters }: Message): number | null {
  const speeds = (parameters?.maxWindGust ?? []).flatMap((text) => {
    const [, value, unit] = /(\d+) ?(mph|kt)/.exec(text.toLowerCase().replace('knot', 'kt')) ?? [];
    return convert(Number(value), `wmoUnit:${unit}`, MPH) ?? [];
  });
  return speeds.length === 0 ? null : Math.max(...speeds);
}

function toAdvisory(message: Message): FeedReply['live'][number] {
  const { id, event, start, expires, headline, description, instruction } = message;
  const areaIds = message.geocode?.UGC ?? [];
  const areaNames = message.areaDesc?.split('; ') ?? [];
  return {
    id,
    event,
    start,
    expires,
    headline,
    description,
    instruction,
    sentAt: message.sent,
    severity: message.severity ?? 'Unknown',
    hazardIds: hazardsIn(message),
    codes: codesIn(message).flatMap(({ isEnded, code }) => (isEnded ? [] : code)),
    outline: message.geometry,
    areaIds,
    areaNames: areaNames.length === areaIds.length ? areaNames : [],
    gustMph: gustIn(message),
    // An end that is not after the start says nothing, and would hide the advisory.
    ends: (message.ends ?? start) > start ? message.ends : null,
  };
}

function toCancellation(message: Message): Cancellation {
  // Each is a list of "sender,id,time", with spaces between.
  const expired = (message.parameters?.expiredReferences ?? []).flatMap((text) => text.split(' '));
  return {
    messageIds: [...referencesIn(message), ...expired.flatMap((reference) => reference.split(',')[1] ?? [])],
    hazardIds: hazardsIn(message),
    areaIds: message.geocode?.UGC ?? [],
    sentAt: message.sent,
  };
}

export function parseAlerts(reply: unknown): FeedReply {
  const entries = readReply(featuresSchema, reply).features.filter((entry) => !v.is(drillSchema, entry));
  const messages = readable(messageSchema, entries);
  const live = messages.filter((message) => !isCancellation(message));
  return {
    live: live.map(toAdvisory),
    replacedIds: live.flatMap(referencesIn),
    cancellations: messages.filter(isCancellation).map(toCancellation),
    isWhole: messages.length === entries.length,
  };
}
