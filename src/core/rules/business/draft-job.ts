import type { Client, JobTerms } from '../../model/business';
import { formatMoney } from '../../model/display';
import type { Edit } from '../../model/draft';

/** A draft that has no fee yet takes the client's usual one. */
export const withJob =
  (terms: JobTerms, client?: Client): Edit =>
  (draft) => {
    const { typed, documents } = draft;
    const priced = typed.jobFee || typed.fee || typed.otherFee || documents.some((one) => one.typed.actFee);
    return {
      ...draft,
      job: Object.values(terms).some(Boolean) ? terms : undefined,
      typed:
        !priced && client?.usualFeeCents ? { ...typed, jobFee: formatMoney(client.usualFeeCents) } : typed,
    };
  };
