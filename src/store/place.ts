import { create } from 'zustand';

import { type Fix, findFix, type LocationProblem } from '../services/location/fix';

/** A place that a subscriber picked by name. */
type ChosenPlace = Fix & { name: string };
export type Place = Fix & { name?: string };

type PlaceState = {
  fix: Fix | null;
  problem: LocationProblem | null;
  isLocating: boolean;
  /** The app has been away long enough for the phone to have travelled. */
  isFixInDoubt: boolean;
  chosen: ChosenPlace | null;
};

export const usePlace = create<PlaceState>(() => ({
  fix: null,
  problem: null,
  isLocating: false,
  isFixInDoubt: false,
  chosen: null,
}));

export function activePlace({ chosen, fix }: PlaceState): Place | null {
  return chosen ?? fix;
}

/** Where every screen looks: the chosen place, else the phone's. */
export function useActivePlace(): Place | null {
  return usePlace(activePlace);
}

let search: Promise<void> | null = null;

async function searchForFix(mayAsk: boolean): Promise<void> {
  // A prompt must not sit behind the system's dialog, saying that permission was refused.
  usePlace.setState(mayAsk ? { isLocating: true, problem: null } : { isLocating: true });
  const found = await findFix(mayAsk);
  const outcome = typeof found === 'string' ? { fix: null, problem: found } : { fix: found, problem: null };
  search = null;
  usePlace.setState({ ...outcome, isLocating: false, isFixInDoubt: false });
}

/** Joins a search that is under way, and asks for permission after it if that is all that it lacked. */
export async function locate(mayAsk: boolean): Promise<void> {
  if (search !== null) {
    await search;
    if (!mayAsk || usePlace.getState().problem !== 'denied') return;
  }
  search ??= searchForFix(mayAsk);
  await search;
}
