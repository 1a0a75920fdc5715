import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, Slot } from 'expo-router';

import {
  Button,
  Column,
  HeaderMenu,
  LayerHost,
  Row,
  SealMark,
  SPACE,
  Text,
  themedStyles,
  useTwoPanes,
} from '@/design';
import { SourceProvider, useSource } from '@/providers/journal';

import { signOut, useViewerSession } from './session-store';

const LINKS = [
  { label: 'Business', icon: 'bar-chart-outline', onPress: () => router.navigate('/business') },
  { label: 'Check journal', icon: 'shield-checkmark-outline', onPress: () => router.navigate('/check') },
  { label: 'Export archive', icon: 'archive-outline', onPress: () => router.navigate('/archive') },
  { label: 'Sign out', icon: 'log-out-outline', onPress: () => signOut() },
] as const;

const ASK_EVERY_MS = 20_000;

export function Workspace() {
  const session = useViewerSession((state) => state.session);
  if (!session) return null;
  return (
    <SourceProvider source={session.source}>
      <LayerHost>
        <TopBar />
        <Slot />
      </LayerHost>
    </SourceProvider>
  );
}

/** Shows what phones have sent since. If a phone has signed this viewer out, the refusal clears the screen. */
function useNews() {
  const source = useSource();
  const queries = useQueryClient();
  useQuery({
    queryKey: ['newest-link'],
    async queryFn({ queryKey }) {
      const link = (await source.receipt())?.link ?? '';
      if (link !== (queries.getQueryData(queryKey) ?? link))
        void queries.invalidateQueries({ queryKey: ['entries'] });
      return link;
    },
    refetchInterval: ASK_EVERY_MS,
    refetchIntervalInBackground: true,
  });
}

function TopBar() {
  useNews();
  const source = useSource();
  const roomy = useTwoPanes();
  const { data: name } = useQuery({
    queryKey: ['notary-name'],
    queryFn: async () => (await source.commission())?.fullName ?? null,
  });
  return (
    <Row gap="md" style={useStyles().bar}>
      <SealMark size={36} />
      <Column fill gap="none">
        <Text variant="strong">Sealbook</Text>
        <Text variant="supporting" ink="secondary" numberOfLines={1}>
          {name ? `${name} · Read-only` : 'Read-only'}
        </Text>
      </Column>
      <Row role="navigation" gap="md">
        {roomy ? (
          LINKS.map((link) => <Button key={link.label} variant="text" {...link} />)
        ) : (
          <HeaderMenu items={[...LINKS]} />
        )}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
    backgroundColor: theme.card,
  },
}));
