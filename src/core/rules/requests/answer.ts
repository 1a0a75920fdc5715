import { requestReaders } from './form';
import { REQUEST, type Answer, type CopyRequest } from './request';
import type { Items } from '../../model/items';
import { needed, readPastDate } from '../business/forms';
import { parseNote } from '../typing/text';

export type TypedAnswer = Record<'what' | 'givenOn' | 'requester', string>;

/** A request that has no requester yet is noted with its answer, and dated by it. */
export function readAnswer(typed: TypedAnswer, asked: CopyRequest, today: string) {
  const what = needed(parseNote, 'Say how you answered.')(typed.what);
  const day = readPastDate(today)(typed.givenOn);
  const requester = requestReaders(today).requester(asked.requester || typed.requester);
  const request = asked.requester
    ? asked
    : { ...asked, requester: requester.value ?? '', receivedOn: day.value ?? today };
  const isEarly = day.value && day.value < request.receivedOn;
  const errors = {
    what: what.error,
    givenOn: isEarly ? 'This is before you received the request.' : day.error,
    requester: requester.error,
  };
  const isRight = !Object.values(errors).some(Boolean);
  return {
    request,
    errors,
    given: isRight && what.value ? { what: what.value, givenOn: day.value } : undefined,
  };
}

const wordsOf = ({ what, wording }: Answer) => [what, wording].join();

/** It takes the place of an answer in the same words that was never given, as after a canceled share. */
export async function logAnswer(items: Items, asked: CopyRequest, answer: Answer): Promise<CopyRequest> {
  const stored = await items.find(REQUEST, asked.id);
  const request = stored ?? asked;
  const kept = request.answers.filter(
    (other) => other.id === answer.id || other.givenOn || wordsOf(other) !== wordsOf(answer),
  );
  const answers = new Map([...kept, answer].map((each) => [each.id, each]));
  const logged = { ...request, answers: [...answers.values()] };
  await items.save(REQUEST, logged, stored);
  return logged;
}
