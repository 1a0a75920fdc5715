import type { License } from './license';
import { keysOf } from '../lists';
import type { Template } from '../model/template';
import { allowedText } from '../rules/draft/apply-template';
import type { ScanDetails } from '../rules/draft/identity';

const joined = (...parts: (string | undefined)[]) => parts.join(' ').replace(/\s+/g, ' ').trim();

/** What the template keeps of a card. A suffix joins the last name, and a unit the street. */
export function scannedId({ fields, suffix, unit, neverExpires }: License, template: Template): ScanDetails {
  const { idType, ...texts } = {
    ...fields,
    lastName: joined(fields.lastName, suffix),
    street: fields.street && joined(fields.street, unit),
  };
  const kept = keysOf<keyof typeof texts>(texts as Required<typeof texts>).map((key) => {
    const text = texts[key];
    return [key, text && allowedText(template, key, text)];
  });
  return { ...Object.fromEntries(kept), idType, neverExpires };
}
