import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import { STATE_CODES, type StateCode } from '../lib/rules/book';
import { pickAfterMove, type Whereabouts } from '../lib/rules/settleState';
import { persistedStore } from './persistedStore';

export type PlaceKind = 'phone' | 'searched';

const codeSchema = v.picklist(STATE_CODES);
const pickSchema = v.nullable(v.object({ code: codeSchema, pickedIn: v.nullish(codeSchema) }));
const knownStatesSchema = v.object({
  /** Where the phone last was. The state of a searched place is not kept, since that would be a lookup history. */
  last: v.nullable(codeSchema),
  picks: v.object({ phone: pickSchema, searched: pickSchema }),
});
type KnownStates = v.InferOutput<typeof knownStatesSchema>;

const NO_PICKS = { phone: null, searched: null };

/** Version 1 held one state, and did not say where a pick was made. */
function fromVersion1(value: unknown): KnownStates | null {
  if (!v.is(v.object({ code: codeSchema, byHand: v.boolean() }), value)) return null;
  const { code, byHand } = value;
  return byHand ? { last: null, picks: { ...NO_PICKS, phone: { code } } } : { last: code, picks: NO_PICKS };
}

export const { useStore: useKnownStates, restore: restoreKnownStates } = persistedStore<KnownStates>({
  key: 'rulesState',
  version: 2,
  schema: knownStatesSchema,
  defaults: { last: null, picks: NO_PICKS },
  migrate: fromVersion1,
});

/** A null `code` undoes the pick. */
export function pickState(kind: PlaceKind, code: StateCode | null, here: Whereabouts | null): void {
  const { last, picks } = useKnownStates.getState();
  const pickedIn = here ? (here.found?.code ?? null) : (last ?? undefined);
  useKnownStates.setState({ picks: { ...picks, [kind]: code && { code, pickedIn } } });
}

/** Notes the phone's state, and forgets a pick that the place has left behind. */
export function notePlace(kind: PlaceKind, here: Whereabouts | null): void {
  const before = useKnownStates.getState();
  const pick = here ? pickAfterMove(before.picks[kind], here) : before.picks[kind];
  const last = kind === 'phone' ? (here?.found?.code ?? before.last) : before.last;
  const picks = kind === 'phone' ? { phone: pick, searched: null } : { ...before.picks, searched: pick };
  // Each change is a write to storage, and most fixes change nothing.
  if (last !== before.last || !shallow(picks, before.picks)) useKnownStates.setState({ last, picks });
}
