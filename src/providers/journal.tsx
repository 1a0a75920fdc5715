import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DeviceValue, Journal, SyncStatus } from '@/core/model/journal';
import type { SettingName, Settings } from '@/core/model/settings';
import type { JournalSource, Preview } from '@/core/model/source';

import { useProvided } from './useProvided';

const SourceContext = createContext<JournalSource | null>(null);
const JournalContext = createContext<Journal | null>(null);

/** Whatever was cached from a journal is dropped when it closes. */
export function SourceProvider({ source, children }: { source: JournalSource; children: ReactNode }) {
  const queries = useQueryClient();
  useEffect(() => () => queries.clear(), [queries, source]);
  return <SourceContext value={source}>{children}</SourceContext>;
}

/** A query whose key starts with a `JournalTopic` is refreshed whenever that topic changes. */
export function JournalProvider({ journal, children }: { journal: Journal; children: ReactNode }) {
  const queries = useQueryClient();
  useEffect(
    () => journal.onChange((topic) => void queries.invalidateQueries({ queryKey: [topic] })),
    [journal, queries],
  );
  return (
    <JournalContext value={journal}>
      <SourceProvider source={journal}>{children}</SourceProvider>
    </JournalContext>
  );
}

export const useSource = (): JournalSource => useProvided(SourceContext, 'an open journal');
export const useJournal = (): Journal => useProvided(JournalContext, 'a journal on this phone');

/** Null in the viewer, which changes nothing. */
export const useJournalIfPhone = (): Journal | null => use(JournalContext);

export function usePreview(): Preview {
  const source = useSource();
  return useJournalIfPhone()?.preview ?? source;
}

export function useSetting<Name extends SettingName>(name: Name): Settings[Name] | undefined {
  return useStore(useJournal().settings, (settings: Partial<Settings>) => settings[name]);
}

export function useSyncStatus<Part>(select: (status: SyncStatus) => Part): Part {
  return useStore(useJournal().sync.status, select);
}

export function useDeviceValue<Value>(value: DeviceValue<Value>): Value | undefined {
  const { device } = useJournal();
  return useSyncExternalStore(device.subscribe, () => device.read(value));
}
