import { rulesOf } from '@/core/rules/states';
import { useStrings } from '@/i18n';
import { useStateCode } from '@/providers/journal';

/** Biometric privacy laws ask that the purpose and the term be told before a print is taken. */
export function useConsentNotice(): string {
  const rules = rulesOf(useStateCode());
  return useStrings().consent.notice(
    rules?.keepYears ? { state: rules.name, years: rules.keepYears } : undefined,
  );
}
