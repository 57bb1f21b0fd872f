import * as v from 'valibot';

import type { Cancellation, FeedReply } from '../../../lib/badge/feed';
import { readReply } from '../../http';
import { readable } from '../../replyParts';
import { convert, featuresSchema, instantSchema, MPH, nameSchema, orNull, outlineSchema } from './values';

const drillSchema = v.object({ properties: v.object({ status: v.picklist(['Exercise', 'System', 'Test', 'Draft']) }) });

const textSchema = orNull(v.string());
const timeSchema = v.nullish(instantSchema, null);
const textsSchema = v.fallback(v.array(v.string()), []);

const rawAlertSchema = v.pipe(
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
type RawAlert = v.InferOutput<typeof rawAlertSchema>;

/** "/O.CAN.KOKX.SC.Y.0100.…/" is an action, CAN, on the hazard KOKX.SC.Y.0100, whose code is SC.Y. */
function codesIn({ parameters, start, ends }: RawAlert): { isEnded: boolean; hazardId: string; code: string }[] {
  // An EXP alert can be sent after the hazard's end, and must not restart it.
  const isOver = ends !== null && ends <= start;
  return (parameters?.VTEC ?? []).flatMap((text) => {
    const [, action, hazardId, code = ''] = /\.([A-Z]{3})\.(\w{4}\.(\w\w\.\w)\.\d{4})\./.exec(text) ?? [];
    const isEnded = action === 'CAN' || action === 'UPG' || (action === 'EXP' && isOver);
    return hazardId === undefined ? [] : [{ isEnded, hazardId, code }];
  });
}

/** Most cancellations are told only by their VTEC action. Urgency "Past" is a fallback, as live warnings can have it. */
function isCancellation(raw: RawAlert): boolean {
  if (raw.messageType === 'Cancel') return true;
  const codes = codesIn(raw);
  return codes.length > 0 ? codes.every(({ isEnded }) => isEnded) : raw.urgency === 'Past';
}

/** Two rivers' flood (FL) alerts can share a number, so theirs does not identify a hazard. */
function hazardsIn(raw: RawAlert): string[] {
  return codesIn(raw).flatMap(({ hazardId, code }) => (code.startsWith('FL.') ? [] : hazardId));
}

function referencesIn({ id, references }: RawAlert): string[] {
  return (references ?? []).map(({ identifier }) => identifier).filter((identifier) => identifier !== id);
}

/** The highest `maxWindGust`, such as "50 MPH". Marine warnings give theirs in knots. */
function gustIn({ parameters }: RawAlert): number | null {
  const speeds = (parameters?.maxWindGust ?? []).flatMap((text) => {
    const [, value, unit] = /(\d+) ?(mph|kt)/.exec(text.toLowerCase().replace('knot', 'kt')) ?? [];
    return convert(Number(value), `wmoUnit:${unit}`, MPH) ?? [];
  });
  return speeds.length === 0 ? null : Math.max(...speeds);
}

function toAlert(raw: RawAlert): FeedReply['live'][number] {
  const { id, event, start, expires, headline, description, instruction } = raw;
  const areaIds = raw.geocode?.UGC ?? [];
  const areaNames = raw.areaDesc?.split('; ') ?? [];
  return {
    id,
    event,
    start,
    expires,
    headline,
    description,
    instruction,
    sentAt: raw.sent,
    severity: raw.severity ?? 'Unknown',
    hazardIds: hazardsIn(raw),
    codes: codesIn(raw).flatMap(({ isEnded, code }) => (isEnded ? [] : code)),
    outline: raw.geometry,
    areaIds,
    areaNames: areaNames.length === areaIds.length ? areaNames : [],
    gustMph: gustIn(raw),
    // An end at or before the start would hide the alert, so it counts as unknown.
    ends: (raw.ends ?? start) > start ? raw.ends : null,
  };
}

function toCancellation(raw: RawAlert): Cancellation {
  // Each is a list of "sender,id,time", with spaces between.
  const expired = (raw.parameters?.expiredReferences ?? []).flatMap((text) => text.split(' '));
  return {
    alertIds: [...referencesIn(raw), ...expired.flatMap((reference) => reference.split(',')[1] ?? [])],
    hazardIds: hazardsIn(raw),
    areaIds: raw.geocode?.UGC ?? [],
    sentAt: raw.sent,
  };
}

export function parseAlerts(reply: unknown): FeedReply {
  const entries = readReply(featuresSchema, reply).features.filter((entry) => !v.is(drillSchema, entry));
  const alerts = readable(rawAlertSchema, entries);
  const live = alerts.filter((raw) => !isCancellation(raw));
  return {
    live: live.map(toAlert),
    replacedIds: live.flatMap(referencesIn),
    cancellations: alerts.filter(isCancellation).map(toCancellation),
    isWhole: alerts.length === entries.length,
  };
}
