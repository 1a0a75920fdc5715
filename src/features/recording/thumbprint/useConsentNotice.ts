import { HAND_OVER } from '@/core/rules/draft/signer-mode';
import { rulesOf } from '@/core/rules/states';
import { useStrings } from '@/i18n';
import { useDeviceValue } from '@/providers/journal';

/** Biometric privacy laws ask that the purpose and the term be told before a print is taken. */
export function useConsentNotice(): string {
  const rules = rulesOf(useDeviceValue(HAND_OVER)?.state ?? '');
  return useStrings().consent.notice(
    rules?.keepYears ? { state: rules.name, years: rules.keepYears } : undefined,
  );
}
