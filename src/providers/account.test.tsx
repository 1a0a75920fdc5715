import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { Activity } from 'react';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { SessionProvider, useSessionStatus } from './account';

const Status = () => <Text>{useSessionStatus().ended ? 'Sync is paused' : 'Syncing'}</Text>;

test('a session that ends while the journal’s list is hidden shows once it is back', () => {
  const session = { status: createStore(() => ({ ended: false })), journal: { onChange: () => () => {} } };
  const queries = new QueryClient();
  const list = (mode, banner) => (
    <QueryClientProvider client={queries}>
      <SessionProvider session={session}>
        <Activity mode={mode}>{banner}</Activity>
      </SessionProvider>
    </QueryClientProvider>
  );
  render(list('visible', <Status />));
  const drawnAgain = <Status />;
  screen.rerender(list('visible', drawnAgain));
  screen.rerender(list('hidden', drawnAgain));
  session.status.setState({ ended: true });
  screen.rerender(list('visible', drawnAgain));
  expect(screen.queryByText('Sync is paused')).not.toBeNull();
});
