import { formatCount } from '../model/display';
import { ABBREVIATION_CHARACTERS, formatOfficeAddress, officeHistory, type Office } from '../model/office';
import { cleanLine, parseLine } from './typing/text';

export type TypedOffice = Record<'address' | 'phone' | 'abbreviations', string>;

export function toTypedOffice(stored?: Office): TypedOffice {
  const { address = '', phone = '' } = officeHistory(stored).at(-1) ?? {};
  return { address, phone, abbreviations: stored?.abbreviations ?? '' };
}

const joinLines = (typed: string, separator: string) => typed.trim().replace(/[,;]?\s*\n\s*/g, separator);

/** A new address is dated and keeps those before it, unless one was given on the same day. */
export function readOffice(
  typed: TypedOffice,
  today: string,
  stored?: Office,
): { details?: Pick<Office, 'addresses' | 'abbreviations'>; errors: Partial<TypedOffice> } {
  const [address, phone] = [parseLine(joinLines(typed.address, ', ')), parseLine(typed.phone)];
  const abbreviations = cleanLine(joinLines(typed.abbreviations, '; '));
  const errors = {
    address: address.value ? undefined : (address.error ?? 'Enter your office address.'),
    phone: phone.error,
    abbreviations:
      abbreviations.length > ABBREVIATION_CHARACTERS
        ? `Use at most ${formatCount(ABBREVIATION_CHARACTERS, 'character')}.`
        : undefined,
  };
  if (!address.value || errors.phone || errors.abbreviations) return { errors };

  const given = { id: today, address: address.value, phone: phone.value };
  const earlier = officeHistory(stored).filter(({ id }) => id < today);
  const last = earlier.at(-1);
  const addresses =
    last && formatOfficeAddress(last) === formatOfficeAddress(given) ? earlier : [...earlier, given];
  return { details: { addresses, abbreviations: abbreviations || undefined }, errors };
}
