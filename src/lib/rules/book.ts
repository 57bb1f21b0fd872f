import data from '../../../data/boating-rules.json';

export const TOPICS = ['pfd', 'lights', 'registration'] as const;

type Topic = (typeof TOPICS)[number];
export type StateCode = keyof typeof data.states;

/** `basis` says what kind of page `source` is: `law`, `agency` or `secondary`. */
export type Rule = { text: string; source: string; basis: string; moreSources?: string[]; citation?: string };

/** A null rule means that no page was found to confirm one, never that there is none. */
type StateRules = Record<Topic, Rule | null> & { name: string; agency: string | null; agencyUrl: string | null };

export const FEDERAL_RULES: (Rule & { topic: string })[] = data.federal;
export const STATE_RULES: Record<StateCode, StateRules> = data.states;

function isStateCode(code: unknown): code is StateCode {
  return typeof code === 'string' && Object.hasOwn(STATE_RULES, code);
}

/** In the order of their names. */
export const STATE_CODES: StateCode[] = Object.keys(STATE_RULES)
  .filter(isStateCode)
  .sort((a, b) => (STATE_RULES[a].name < STATE_RULES[b].name ? -1 : 1));

export function isSecondary({ basis }: Rule): boolean {
  return basis !== 'law' && basis !== 'agency';
}

export function sourcesOf({ source, moreSources = [] }: Rule): string[] {
  return [source, ...moreSources];
}
