import { router } from 'expo-router';
import { createRef, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, type ScrollView, type View } from 'react-native';

import type { Commission } from '@/core/model/entry';
import type { Template } from '@/core/model/template';
import type { OpenDraft } from '@/core/rules/draft/open-draft';
import { isBlank } from '@/core/rules/draft/parts';
import { Button, Column, Screen, useConfirm } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useServices } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

import { ActSection } from './ActSection';
import { AppointmentSection } from './details/AppointmentSection';
import { DetailsSection } from './details/DetailsSection';
import { DocumentsSection } from './documents/DocumentsSection';
import { createEditing, EditingContext, newEditorView } from './editing';
import { EditorFooter } from './finish/EditorFooter';
import { Lapses } from './Lapses';
import { DraftBanners } from '../drafts/DraftBanners';
import { PeopleSection } from './people/PeopleSection';

/** Leaves the heading above a field in view. */
const SCROLL_MARGIN = 96;

function newScroller() {
  const scroll = createRef<ScrollView>();
  const content = createRef<View>();
  async function scrollTo(field: View) {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    if (!content.current) return;
    field.measureLayout(content.current, (_, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN), animated }),
    );
  }
  return { scroll, content, scrollTo };
}

interface EditorProps {
  open: OpenDraft;
  template: Template;
  commission: Commission;
}

export function Editor({ open, template, commission }: EditorProps) {
  const { clock } = useServices();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const [view] = useState(newEditorView);
  const [{ scroll, content, scrollTo }] = useState(newScroller);
  const [title] = useState(() => (isBlank(open.state.getState().draft) ? 'New entry' : 'Draft'));

  const editing = useMemo(() => {
    return createEditing({ open, view, template, commission, clock, confirm, showFailure, scrollTo });
  }, [open, view, template, commission, clock, confirm, showFailure, scrollTo]);
  useEffect(() => open.state.subscribe(editing.clearSolvedProblems), [open, editing]);

  const saveAndLeave = () => open.save().then(() => router.dismissTo('/drafts'), editing.showFailure);

  return (
    <EditingContext value={editing}>
      <Screen
        title={title}
        onBack={goBack}
        actions={<Button label="Save draft" variant="text" onPress={saveAndLeave} />}
        footer={<EditorFooter />}
        scrollRef={scroll}
      >
        <Column ref={content} collapsable={false} gap="xxl">
          <Lapses />
          <DraftBanners open={open} />
          <ActSection />
          <PeopleSection role="signer" />
          <PeopleSection role="witness" />
          <DocumentsSection />
          <DetailsSection />
          <AppointmentSection />
        </Column>
      </Screen>
    </EditingContext>
  );
}
