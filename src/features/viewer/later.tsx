import { lazy, Suspense, type ComponentType } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type * as businessPages from './business-pages';
import type * as pages from './pages';

/** Everything past the sign-in form is one download, made when it is first needed. Business is another. */
const loadPages = () => import('./pages');

export const signIn: typeof pages.signIn = async (...given) => (await loadPages()).signIn(...given);

function whenNeeded(load: () => Promise<ComponentType>) {
  const Page = lazy(async () => ({ default: await load() }));
  return function LaterPage() {
    return (
      <Suspense fallback={<ActivityIndicator aria-label="Loading" style={StyleSheet.absoluteFill} />}>
        <Page />
      </Suspense>
    );
  };
}

const later = (name: Exclude<keyof typeof pages, 'signIn'>) =>
  whenNeeded(async () => (await loadPages())[name]);
const business = (name: keyof typeof businessPages) =>
  whenNeeded(async () => (await import('./business-pages'))[name]);

export const Workspace = later('Workspace');
export const JournalPanes = later('JournalPanes');
export const NoEntryPage = later('NoEntryPage');
export const EntryPage = later('EntryPage');
export const CheckPage = later('CheckPage');
export const ArchivePage = later('ArchivePage');
export const VerifyPage = later('VerifyPage');
export const PrivacyScreen = later('PrivacyScreen');

export const BusinessPage = business('BusinessPage');
export const OwedScreen = business('OwedScreen');
export const JobScreen = business('JobScreen');
export const ClientsScreen = business('ClientsScreen');
export const ClientScreen = business('ClientScreen');
export const LogScreen = business('LogScreen');
export const TaxYearScreen = business('TaxYearScreen');
