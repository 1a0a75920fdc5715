import type { BuildSettings } from '../src/providers/services';

/** Numbers and a domain that are reserved for examples, so nobody is really called. */
export const SUPPORT_CONTACTS: BuildSettings['support'] = {
  phone: '(202) 555-0142',
  text: '(202) 555-0143',
  email: 'support@sealbook.example',
};
