import data from '../../../data/boating-rules.json';

export const TOPICS = ['pfd', 'lights', 'registration'] as const;

type Topic = (typeof TOPICS)[number];
export type StateCode = keyof typeof data.states;

/** `basis` says what kind of page `source` is: `law`, `agency` or `secondary`. */
type Source = { source: string; basis: string };
export type Rule = Source & { text: string; moreSources?: Source[]; citation?: string };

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

function isSecondary({ basis }: Source): boolean {
  return basis !== 'law' && basis !== 'agency';
}

/** Whether a rule relies on a page that is neither the law's nor the agency's: as its main source, as another, or not. */
export function secondaryMark(rule: Rule): 'secondary' | 'partlySecondary' | null {
  if (isSecondary(rule)) return 'secondary';
  return rule.moreSources?.some(isSecondary) ? 'partlySecondary' : null;
}

export function sourcesOf(rule: Rule): string[] {
  return [rule, ...(rule.moreSources ?? [])].map(({ source }) => source);
}
