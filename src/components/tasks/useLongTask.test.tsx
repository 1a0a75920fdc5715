import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { keepAwake } from '@/platform/keep-awake';
import { isKeptAwake } from '@/platform/phone/__tests__/native-sides';
import { ServicesContext } from '@/providers/services';

import { useLongTask } from './useLongTask';

test('the screen stays on while work runs, but not while it waits for the notary or once it is canceled', async () => {
  const queries = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <ServicesContext value={{ keepAwake }}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  let report;
  const { result } = renderHook(() => useLongTask((given) => new Promise(() => (report = given))), {
    wrapper,
  });

  for (const [step, awake] of [
    [() => result.current.start(), true],
    [() => report({ waiting: true }), false],
    [() => report({ done: 1, total: 2 }), true],
    [() => result.current.cancel(), false],
  ]) {
    act(step);
    await waitFor(() => expect(isKeptAwake()).toBe(awake));
  }
});
