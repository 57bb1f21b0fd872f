/** A push service goes behind this. The app sends no notifications yet, and asks for no permission to. */
export type Push = { register: () => Promise<void>; unregister: () => Promise<void> };

export function createLocalPush(log: (line: string) => void): Push {
  return {
    register: async () => log('Push: registered'),
    unregister: async () => log('Push: unregistered'),
  };
}

// eslint-disable-next-line no-console -- logging is all that the local version does, and its two lines are fixed.
export const push: Push = createLocalPush((line) => console.info(line));
