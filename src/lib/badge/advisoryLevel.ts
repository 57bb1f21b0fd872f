const RED = ['small craft advisory', 'brisk wind advisory', 'tsunami advisory', 'evacuation immediate'];
const MILD_WARNINGS = ['red flag warning', 'freeze warning', 'extreme heat warning', 'avalanche warning'];
const IGNORED = ['child abduction emergency', 'blue alert', '911 telephone outage', 'administrative message', 'test'];

/** Null for a message that has nothing to do with conditions. A name that we do not know is never that. */
export function advisoryLevel(event: string): 'red' | 'yellow' | null {
  const name = event.toLowerCase();
  if (IGNORED.includes(name)) return null;
  const isSevereWarning = name.endsWith('warning') && !MILD_WARNINGS.includes(name);
  return isSevereWarning || RED.includes(name) ? 'red' : 'yellow';
}
