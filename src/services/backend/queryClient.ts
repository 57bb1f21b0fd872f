import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// A failed request shows its error and a retry at once, offline too, rather than waiting in silence.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

// Reloads what is on screen when the app returns to the foreground. React Query detects that only in a browser.
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});
