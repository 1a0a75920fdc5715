import { createContext, use } from 'react';

export const TextLanguage = createContext<'en' | 'es'>('en');

/** The props that have a screen reader pronounce something in its own language. */
export function useSpokenLanguage() {
  const language = use(TextLanguage);
  return language !== 'en' && { lang: language, accessibilityLanguage: language };
}
