import * as v from 'valibot';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { STATE_CODES, type StateCode } from '../lib/boatingRules/book';
import { pickAfterMove, type StatePick, type Whereabouts } from '../lib/boatingRules/settleState';
import { storedValue } from '../services/storedValue';
import { reportReadFailure, reportWriteFailure } from './failures';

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

const stored = storedValue('rulesState', 2, knownStatesSchema, { migrate: fromVersion1 });

export const useKnownStates = create<KnownStates & { status: 'reading' | 'unreadable' | 'ready' }>(() => ({
  last: null,
  picks: NO_PICKS,
  status: 'reading',
}));

const isReady = (): boolean => useKnownStates.getState().status === 'ready';

/** Reads what is stored, unless that has been done. After a failure, the next call reads again. */
export async function restoreKnownStates(): Promise<void> {
  if (isReady()) return;
  const kept = await stored.read().catch(reportReadFailure);
  if (!isReady()) useKnownStates.setState({ ...kept, status: kept === undefined ? 'unreadable' : 'ready' });
}

function save(states: KnownStates): void {
  useKnownStates.setState({ ...states, status: 'ready' });
  stored.write(states).catch(reportWriteFailure);
}

/** The pick that applies at `here`. A searched place with none of its own takes the phone's, where that holds. */
export function pickAt(picks: KnownStates['picks'], kind: PlaceKind, here: Whereabouts | null): StatePick | null {
  if (kind === 'phone' || here === null) return picks[kind];
  // A pick made with no fix has no area in which it holds.
  const phonePick = picks.phone?.pickedIn === undefined ? null : picks.phone;
  return pickAfterMove(picks.searched, here) ?? pickAfterMove(phonePick, here);
}

export function pickState(kind: PlaceKind, code: StateCode, here: Whereabouts | null): void {
  const { last, picks } = useKnownStates.getState();
  const pickedIn = here ? (here.found?.code ?? null) : (last ?? undefined);
  save({ last, picks: { ...picks, [kind]: { code, pickedIn } } });
}

/** Forgets every pick that applies at `here`. */
export function undoPick(kind: PlaceKind, here: Whereabouts | null): void {
  const { last, picks } = useKnownStates.getState();
  const rest = { ...picks, [kind]: null };
  save({ last, picks: pickAt(rest, kind, here) === null ? rest : NO_PICKS });
}

/** Records the phone's state, and forgets a pick that no longer holds at `here`. */
export function notePlace(kind: PlaceKind, here: Whereabouts | null): void {
  if (!isReady()) return;
  const before = useKnownStates.getState();
  const pick = here ? pickAfterMove(before.picks[kind], here) : before.picks[kind];
  const last = kind === 'phone' ? (here?.found?.code ?? before.last) : before.last;
  const picks = kind === 'phone' ? { phone: pick, searched: null } : { ...before.picks, searched: pick };
  // Each change is a write to storage, and most fixes change nothing.
  if (last !== before.last || !shallow(picks, before.picks)) save({ last, picks });
}
