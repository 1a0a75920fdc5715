import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { useDiscardQuestion } from '@/components/fields/useDiscardQuestion';
import { explain } from '@/core/errors';
import { logAnswer, readAnswer, type TypedAnswer } from '@/core/rules/requests/answer';
import { newRequest } from '@/core/rules/requests/form';
import {
  answerDetails,
  OPEN_REQUESTS,
  REQUEST,
  soughtInWords,
  type Answer,
  type CopyRequest,
} from '@/core/rules/requests/request';
import { toTypedDate } from '@/core/rules/typing/date';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  ChoiceRow,
  ListGroup,
  ListRow,
  Section,
  Sheet,
  Text,
  TextField,
  useToast,
  ValueRow,
} from '@/design';
import { useItems } from '@/providers/items';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/useNow';

interface AnswerSheetProps {
  /** With no `what`, the notary says what it was. */
  answer: Answer;
  /** Without one, it asks who the answer is for, and can note a new request in `state`. */
  request?: CopyRequest;
  state?: string;
  onGiven(): void;
  /** Given the request, if the answer was kept there as not given yet. */
  onClose(saved?: CopyRequest): void;
  /** For an answer that is already in the log. */
  onRemove?(): void;
}

/** Only the notary knows that something was given, so nothing else puts it in the log as given. */
export function AnswerSheet({ answer, request, state = '', onGiven, onClose, onRemove }: AnswerSheetProps) {
  const { items } = useJournal();
  const { cryptography } = useServices();
  const today = useToday();
  const toast = useToast();
  const mayDiscard = useDiscardQuestion();
  const open = useItems(REQUEST, OPEN_REQUESTS).data?.items ?? [];
  const [fresh] = useState(() => newRequest(cryptography.randomId(), state, today));
  const [pickedId, setPickedId] = useState(fresh.id);
  const [typed, setTyped] = useState({
    what: answer.what,
    givenOn: toTypedDate(answer.givenOn ?? today),
    requester: '',
  });
  const [tried, setTried] = useState(false);
  const asked = request ?? open.find(({ id }) => id === pickedId) ?? fresh;
  const read = readAnswer(typed, asked, today);
  const isPrinted = !!(answer.wording ?? answer.copy);

  const saving = useMutation({ mutationFn: (kept: Answer) => logAnswer(items, read.request, kept) });
  function logAsGiven() {
    setTried(true);
    if (!read.given) return;
    const onSuccess = () => {
      toast('Logged as given');
      onGiven();
    };
    saving.mutate({ ...answer, ...read.given }, { onSuccess });
  }
  async function leave() {
    if (isPrinted && !onRemove && read.request.requester && !saving.isError)
      saving.mutate(answer, { onSuccess: onClose });
    else if (typed.what === answer.what || (await mayDiscard())) onClose();
  }

  const field = (name: keyof TypedAnswer) => ({
    row: true,
    value: typed[name],
    error: tried ? read.errors[name] : undefined,
    onChangeText: (text: string) => setTyped({ ...typed, [name]: text }),
  });
  const whom = [
    ...open.map((one) => ({ value: one.id, label: one.requester, detail: soughtInWords(one) })),
    { value: fresh.id, label: 'A new request' },
  ];
  const isAsking = isPrinted && !answer.givenOn;
  const footer = (
    <ButtonRow>
      {isAsking && <Button label="Not yet" variant="tinted" onPress={() => void leave()} />}
      <Button
        fill
        label={answer.givenOn ? 'Save' : 'Log as given'}
        busy={saving.isPending}
        onPress={logAsGiven}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      title={isAsking ? 'Have you given it?' : 'What you gave'}
      onClose={() => void leave()}
      footer={footer}
    >
      {isAsking && (
        <Text ink="secondary">
          Sealbook can’t tell. Log it once it is signed and sealed, and handed over or sent.
        </Text>
      )}
      <ListGroup>
        {isPrinted ? (
          <ListRow strong label={answer.what} detail={answerDetails(answer)} />
        ) : (
          <TextField
            {...field('what')}
            multiline
            label="Your answer"
            hint="Such as a page of a paper book, or a refusal"
          />
        )}
        {request && <ValueRow label="For" value={request.requester} />}
        {!request && open.length > 0 && (
          <ChoiceRow label="It answers" options={whom} value={asked.id} onChange={setPickedId} />
        )}
        {asked === fresh && <TextField {...field('requester')} label="Who asked" autoCapitalize="words" />}
        <DateField {...field('givenOn')} label="Given on" />
      </ListGroup>
      {saving.isError && <Banner tone="danger" message={explain(saving.error)} />}
      {onRemove && answer.wording && (
        <Section title="What it said">
          <Card>
            {answer.wording.map((text, at) => (
              <Text key={at} selectable>
                {text}
              </Text>
            ))}
          </Card>
        </Section>
      )}
      {onRemove && <Button label="Remove from the log" variant="text" onPress={onRemove} />}
    </Sheet>
  );
}
