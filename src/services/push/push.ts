/** A push service goes behind this. The app sends no notifications yet, and asks for no permission to. */
type Push = { register: () => Promise<void>; unregister: () => Promise<void> };

// eslint-disable-next-line no-console -- logging is all that the local version does, and its two lines are fixed.
const log = (line: string): void => console.info(line);

export const push: Push = {
  register: async () => log('Push: registered'),
  unregister: async () => log('Push: unregistered'),
};
