import { lazy, Suspense, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { codeNotLoaded } from '@/core/errors';

import type * as pages from './pages';

let loaded: typeof pages | undefined;

/**
 * Everything past the sign-in form is one download, begun as the notary types. Were there two, Expo would move
 * all that they share into the sign-in page's own.
 */
export const loadPages = async () =>
  (loaded ??= await import('./pages').catch(() => Promise.reject<never>(codeNotLoaded())));

function later(name: Exclude<keyof typeof pages, 'openViewerSession' | 'readFirstPage'>) {
  const AwaitedPage = lazy(async () => ({ default: (await loadPages())[name] }));
  return function LaterPage() {
    // A lazy page suspends even if it has arrived, and React then shows the spinner for 300 ms.
    const [Page] = useState(() => loaded?.[name] ?? AwaitedPage);
    return (
      <Suspense fallback={<ActivityIndicator aria-label="Loading" style={StyleSheet.absoluteFill} />}>
        <Page />
      </Suspense>
    );
  };
}

export const Workspace = later('Workspace');
export const JournalPanes = later('JournalPanes');
export const NoEntryPage = later('NoEntryPage');
export const EntryPage = later('EntryPage');
export const CheckPage = later('CheckPage');
export const ArchivePage = later('ArchivePage');
export const VerifyPage = later('VerifyPage');
export const PrivacyScreen = later('PrivacyScreen');

export const BusinessPage = later('BusinessPage');
export const OwedScreen = later('OwedScreen');
export const JobScreen = later('JobScreen');
export const ClientsScreen = later('ClientsScreen');
export const ClientScreen = later('ClientScreen');
export const LogScreen = later('LogScreen');
export const TaxYearScreen = later('TaxYearScreen');
