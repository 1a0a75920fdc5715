import { use } from 'react';

import type { Language } from '@/core/model/vocabulary';
import { TextLanguage } from '@/design';

import { en, type Strings } from './translations/en';
import { es } from './translations/es';

/** What a signer reads. The notary's own screens and the record are in English. */
export const STRINGS: Record<Language, Strings> = { en, es };

export const useStrings = (): Strings => STRINGS[use(TextLanguage)];
