import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// A failed request shows its error and a retry at once, offline too, rather than waiting in silence.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

// What is on screen is loaded again on return to the app, which on a phone the library cannot see for itself.
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});
