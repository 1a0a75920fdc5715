import { lazy, Suspense } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type * as pages from './pages';

/** Everything past the sign-in form is one download, made when it is first needed. */
const loadPages = () => import('./pages');

export const signIn: typeof pages.signIn = async (...given) => (await loadPages()).signIn(...given);

function later(name: Exclude<keyof typeof pages, 'signIn'>) {
  const Page = lazy(async () => ({ default: (await loadPages())[name] }));
  return function LaterPage() {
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
