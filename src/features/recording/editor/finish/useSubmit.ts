import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { ExplainedError } from '@/core/errors';
import { today } from '@/core/model/display';
import { warningsAboutSessionTime, warningsAboutSigningTimes } from '@/core/rules/draft/clock';
import { ofUnknownKind } from '@/core/rules/draft/hand-over';
import { forgetDraft } from '@/core/rules/draft/open-draft';
import { isBlank } from '@/core/rules/draft/parts';
import { locateSignings } from '@/core/rules/draft/timing';
import { warningsAboutClosing, warningsBeforeSubmit } from '@/core/rules/draft/warnings';
import { useToast } from '@/design';
import { useRecordingGate } from '@/features/account/subscription/useRecordingGate';
import { entryQuery } from '@/features/journal/entry/entry-query';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';

import { useKinds } from '../documents/useKinds';
import { useEditing } from '../editing';
import { useBarredFields } from './useBarredFields';
import { useClockWarnings } from './useClockWarnings';
import { useLocation } from './useLocation';

export function useSubmit(): (declinedReason?: string) => Promise<void> {
  const journal = useJournal();
  const queries = useQueryClient();
  const navigation = useNavigation();
  const toast = useToast();
  const mayRecord = useRecordingGate();
  const { clock, haptics } = usePhone();
  const { view, commission, current, shown, read, closeSheet, settle, showProblems, showFailure } =
    useEditing();
  const { settleKinds } = useKinds();
  const settleBarred = useBarredFields();
  const clockWarnings = useClockWarnings();
  const location = useLocation();
  const [begunAt] = useState(() => (isBlank(current()) ? clock.now() : undefined));

  async function submit(declinedReason?: string) {
    if (view.getState().submitting) return;
    closeSheet();
    if (!mayRecord()) return;
    const template = await settleBarred();
    if (!template) return;
    // Usually settled at the hand-over, which a late entry never has.
    const asksKinds = !declinedReason && ofUnknownKind(current(), commission.state).length > 0;
    if (asksKinds && read(undefined, shown(), template).problems.length === 0 && !(await settleKinds()))
      return;

    const [draft, asShown] = [current(), shown()];
    const { content, problems } = read(declinedReason, asShown, template);
    showProblems(problems);
    if (problems.length > 0) return haptics.play('error');
    const settled = await settle([
      ...(await clockWarnings()),
      ...warningsAboutClosing(commission),
      ...warningsAboutSigningTimes(draft, clock),
      ...warningsAboutSessionTime(draft, clock, begunAt),
      ...warningsBeforeSubmit(draft, content, today(clock)),
    ]);
    if (!settled || view.getState().submitting) return;

    view.setState({ submitting: true });
    try {
      const fix = await location.current();
      const located = locateSignings(fix, clock.now())(asShown);
      // The notary can leave during the wait, and open the draft in another editor.
      if (current() !== draft)
        throw new ExplainedError('The draft changed before it was locked. Submit it again.');

      const entry = await journal.submit({
        ...(located === asShown ? content : read(declinedReason, located, template).content),
        location: fix,
      });
      forgetDraft(journal, draft.id);
      haptics.play('success');
      queries.setQueryData(entryQuery(journal, entry.record.id).queryKey, entry);
      if (navigation.isFocused()) router.replace(`/entry/${entry.record.id}`);
      else toast(`Entry ${entry.seq} is locked`);
    } catch (error) {
      view.setState({ submitting: false });
      throw error;
    }
  }
  return (declinedReason) => submit(declinedReason).catch(showFailure);
}
