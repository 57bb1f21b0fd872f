import { create } from 'zustand';

import { type Fix, findFix, type LocationProblem } from '../services/location/fix';

/** A place that a subscriber picked by name. */
export type ChosenPlace = Fix & { name: string };
export type Place = Fix & { name?: string };

type PlaceState = { fix: Fix | null; problem: LocationProblem | null; isLocating: boolean; chosen: ChosenPlace | null };

export const usePlace = create<PlaceState>(() => ({ fix: null, problem: null, isLocating: false, chosen: null }));

export function activePlace({ chosen, fix }: PlaceState): Place | null {
  return chosen ?? fix;
}

/** Where every screen looks: the chosen place, else the phone's. */
export function useActivePlace(): Place | null {
  return usePlace(activePlace);
}

let latestSearch = 0;

export async function locate(mayAsk: boolean): Promise<void> {
  const search = ++latestSearch;
  usePlace.setState({ isLocating: true });
  const found = await findFix(mayAsk);
  if (search !== latestSearch) return;
  const outcome = typeof found === 'string' ? { fix: null, problem: found } : { fix: found, problem: null };
  usePlace.setState({ ...outcome, isLocating: false });
}
