import { saveTemplate } from '@/core/account/commissions';
import type { Template } from '@/core/model/template';
import { stateName } from '@/core/rules/commission';
import { followTemplate } from '@/core/rules/draft/unrecorded';
import { rulesOf } from '@/core/rules/states';
import { conflictInWords } from '@/core/rules/states/field-rules';
import { barredIn, withOverruled, withoutBarred } from '@/core/rules/template/barred';
import { useChoose } from '@/design';
import { useJournal } from '@/providers/journal';

import { useEditing } from '../editing';

/** Asks about fields that the state bars. Resolves to the template to go on with, or to nothing without an answer. */
export function useBarredFields(): () => Promise<Template | undefined> {
  const journal = useJournal();
  const choose = useChoose();
  const { open, template, commission } = useEditing();
  const { state } = commission;

  return async () => {
    const barred = barredIn(state, template);
    if (barred.length === 0) return template;

    const answer = await choose({
      title: `Not allowed in ${stateName(commission)}`,
      message: `${conflictInWords(state, barred)} See ${rulesOf(state)?.citation}.`,
      options: [
        {
          value: 'follow',
          label: 'Leave it out',
          detail: 'Erases it from this draft, and stops recording it',
        },
        {
          value: 'overrule',
          label: 'Record it anyway',
          detail: 'In this entry and later ones. They can’t be changed.',
        },
      ],
    });
    if (!answer) return undefined;

    const keys = barred.map(({ key }) => key);
    const settle = (fields: Template) =>
      answer === 'follow' ? withoutBarred(state, fields) : withOverruled(state, fields, keys);
    await saveTemplate(journal, state, settle);
    open.change(followTemplate(template, settle(template)));
    return settle(template);
  };
}
