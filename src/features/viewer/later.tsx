import { lazy, Suspense } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type * as pages from './pages';

/**
 * Everything past the sign-in form is one download, made when it is first needed. Were there two, Expo would move
 * all that they share into the sign-in page's own.
 */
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

export const BusinessPage = later('BusinessPage');
export const OwedScreen = later('OwedScreen');
export const JobScreen = later('JobScreen');
export const ClientsScreen = later('ClientsScreen');
export const ClientScreen = later('ClientScreen');
export const LogScreen = later('LogScreen');
export const TaxYearScreen = later('TaxYearScreen');
