import { QueryClient } from '@tanstack/react-query';

// A failed request shows its error and a retry at once, offline too, rather than waiting in silence.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
