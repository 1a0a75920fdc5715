import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { ExplainedError } from '@/core/errors';
import { today } from '@/core/model/display';
import { trackLocation } from '@/core/rules/draft/location';
import { forgetDraft } from '@/core/rules/draft/open-draft';
import { warningsBeforeSubmit } from '@/core/rules/draft/warnings';
import { useToast } from '@/design';
import { useRecordingGate } from '@/features/account/subscription/useRecordingGate';
import { entryQuery } from '@/features/journal/entry/entry-query';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';

import { useEditing } from '../editing';

/** Looks for the location from the moment it is mounted, so that Submit seldom has to wait for it. */
export function useSubmit(): (declinedReason?: string) => Promise<void> {
  const journal = useJournal();
  const queries = useQueryClient();
  const navigation = useNavigation();
  const toast = useToast();
  const mayRecord = useRecordingGate();
  const { locator, clock, haptics } = usePhone();
  const { view, current, read, settle, showProblems, showFailure } = useEditing();
  const [location] = useState(() => trackLocation(locator, clock));
  useEffect(() => location.start(), [location]);

  return async (declinedReason) => {
    if (!mayRecord()) return;
    const draft = current();
    const { content, problems } = read(declinedReason);
    showProblems(problems);
    if (problems.length > 0) return haptics.play('error');
    const settled = await settle(warningsBeforeSubmit(draft, content, today(clock)));
    if (!settled || view.getState().submitting) return;

    view.setState({ submitting: true });
    try {
      const located = { ...content, location: await location.current() };
      // The notary can leave during the wait, and open the draft in another editor.
      if (current() !== draft)
        throw new ExplainedError('The draft changed before it was locked. Submit it again.');

      const entry = await journal.submit(located);
      forgetDraft(journal, draft.id);
      haptics.play('success');
      queries.setQueryData(entryQuery(journal, entry.record.id).queryKey, entry);
      if (navigation.isFocused()) router.replace(`/entry/${entry.record.id}`);
      else toast(`Entry ${entry.seq} is locked`);
    } catch (error) {
      view.setState({ submitting: false });
      showFailure(error);
    }
  };
}
