import canonicalize from 'canonicalize';

import { toUtf8 } from '../../bytes';

/** RFC 8785 JSON, as UTF-8. */
export const canonicalBytes = (value: object): Uint8Array => toUtf8(canonicalize(value) as string);
