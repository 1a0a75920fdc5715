import { useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useFormExit } from '@/components/fields/useFormExit';
import { useSubmission } from '@/components/fields/useSubmission';
import { StoredImage } from '@/components/images/StoredImage';
import { toUtf8 } from '@/core/bytes';
import { createInkStore } from '@/core/capture/signature/ink';
import { isSignature } from '@/core/capture/signature/strokes';
import { signatureSvg } from '@/core/capture/signature/svg';
import { explain } from '@/core/errors';
import { today } from '@/core/model/display';
import { OFFICE, type Office } from '@/core/model/office';
import { readOffice, toTypedOffice, type TypedOffice } from '@/core/rules/office-form';
import { dutiesInWords, dutiesOf } from '@/core/rules/states';
import {
  Banner,
  Button,
  ErrorText,
  FailedState,
  ListGroup,
  Screen,
  Section,
  Skeleton,
  Text,
  TextField,
  useToast,
} from '@/design';
import { SignaturePad } from '@/features/recording/signer-mode/SignaturePad';
import { goBack } from '@/navigation/go-back';
import { useCommissions } from '@/providers/commissions';
import { useItem } from '@/providers/items';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';

const PAD_HEIGHT = 160;

export function TitlePageScreen() {
  const { data, error, refetch } = useItem(OFFICE, useJournal().notaryId);
  if (data !== undefined) return <TitlePageForm stored={data ?? undefined} />;
  return (
    <Screen narrow title="Title page" onBack={goBack}>
      {error ? (
        <FailedState title="It didn’t load" message={explain(error)} onRetry={() => void refetch()} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

function TitlePageForm({ stored }: { stored?: Office }) {
  const { items, notaryId } = useJournal();
  const { clock } = useServices();
  const toast = useToast();
  const state = useCommissions().findLast((one) => dutiesOf(one.state).titlePage)?.state ?? '';
  const [opened] = useState(stored);
  const [typed, setTyped] = useState(() => toTypedOffice(opened));
  const [kept, setKept] = useState(opened?.signature);
  const [ink] = useState(createInkStore);
  const strokes = useStore(ink, (drawn) => drawn.strokes);
  const [stage, setStage] = useState<'tried' | 'saved'>();
  const { details, errors } = readOffice(typed, today(clock), opened);
  const signed = !!kept || isSignature(strokes);
  useFormExit({
    changed: strokes.length > 0 || !shallow(typed, toTypedOffice(opened)),
    saved: stage === 'saved',
  });

  const submission = useSubmission(async () => {
    setStage('tried');
    if (!details || !signed) return;
    const signature =
      kept ?? (await items.addImage(notaryId, toUtf8(signatureSvg(strokes)), 'image/svg+xml'));
    await items.save(
      OFFICE,
      { id: notaryId, ...details, signature },
      opened ?? { id: notaryId, addresses: [] },
    );
    toast('Title page saved');
    setStage('saved');
  });

  const field = (name: keyof TypedOffice) => ({
    row: true,
    value: typed[name],
    error: stage && errors[name],
    onChangeText: (text: string) => setTyped({ ...typed, [name]: text }),
  });
  function clear() {
    setKept(undefined);
    ink.setState({ strokes: [] });
  }

  return (
    <Screen
      narrow
      title="Title page"
      onBack={goBack}
      footer={<Button label="Save" busy={submission.busy} onPress={submission.submit} />}
    >
      <Text ink="secondary">{`${dutiesInWords(state).titlePage} Give the first two, and Sealbook prints the rest.`}</Text>
      <Section
        title="Your signature"
        aside={<Button label={kept ? 'Sign again' : 'Clear'} variant="text" onPress={clear} />}
      >
        {kept ? (
          <StoredImage image={kept} label="Your signature" height={PAD_HEIGHT} />
        ) : (
          <SignaturePad
            ink={ink}
            label="Signature pad"
            hint="Sign as on your commission"
            style={{ height: PAD_HEIGHT }}
          />
        )}
        {stage && !signed && <ErrorText>Sign your name above the line.</ErrorText>}
      </Section>
      <ListGroup>
        <TextField
          {...field('address')}
          required
          multiline
          label="Office address"
          hint="A change is printed with the day that you save it"
        />
        <TextField {...field('phone')} label="Phone" inputMode="tel" />
        <TextField
          {...field('abbreviations')}
          multiline
          label="Your own abbreviations"
          hint="Such as POA: power of attorney"
        />
      </ListGroup>
      {!!submission.failure && <Banner tone="danger" message={submission.failure} />}
    </Screen>
  );
}
