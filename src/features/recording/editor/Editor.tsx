import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { HeldCommission } from '@/core/model/commissions';
import type { OpenDraft } from '@/core/rules/draft/open-draft';
import { isBlank } from '@/core/rules/draft/parts';
import { Button, Screen, useConfirm } from '@/design';
import { SignedDraftsBanner } from '@/features/journal/list/SignedDraftsBanner';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useServices } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { DetailsSection } from './details/DetailsSection';
import { OccasionGroup } from './details/OccasionGroup';
import { DocumentsSection } from './documents/DocumentsSection';
import { createEditing, EditingContext } from './editing';
import { EditorLayers } from './EditorLayers';
import { EditorMenu } from './EditorMenu';
import { EditorFooter } from './finish/EditorFooter';
import { Lapses } from './Lapses';
import { OthersSection } from './people/OthersSection';
import { SignersSection } from './people/SignersSection';
import { useHabits } from './useHabits';
import { newEditorView } from './view';
import { DraftBanners } from '../drafts/DraftBanners';

interface EditorProps {
  open: OpenDraft;
  commission: HeldCommission;
}

/** A summary of the entry, in which each row opens a sheet. */
export function Editor({ open, commission }: EditorProps) {
  const { clock } = useServices();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const scroller = useRef<ScrollView>(null);
  const [view] = useState(newEditorView);
  const [opened] = useState(open.state.getState().draft);
  const habits = useHabits(opened.id, commission.state);

  const editing = useMemo(() => {
    return createEditing({ open, view, commission, habits, clock, confirm, showFailure });
  }, [open, view, commission, habits, clock, confirm, showFailure]);
  useEffect(() => open.state.subscribe(editing.clearSolvedProblems), [open, editing]);

  const leave = useWhileHere(() => router.dismissTo('/drafts'));
  const actions = (
    <>
      <Button label="Save draft" variant="text" onPress={() => open.save().then(leave, showFailure)} />
      <EditorMenu />
    </>
  );
  // The fee is last, and is not to be locked unseen.
  const footer = <EditorFooter onReady={() => scroller.current?.scrollToEnd({ animated: false })} />;
  return (
    <EditingContext value={editing}>
      <Screen
        title={isBlank(opened) ? 'New entry' : 'Draft'}
        onBack={goBack}
        actions={actions}
        footer={footer}
        scrollRef={scroller}
      >
        <Lapses />
        <DraftBanners open={open} commission={commission} />
        {isBlank(opened) && <SignedDraftsBanner besides={opened.id} />}
        <OccasionGroup />
        <SignersSection />
        <OthersSection />
        <DocumentsSection />
        <DetailsSection />
      </Screen>
      <EditorLayers />
    </EditingContext>
  );
}
