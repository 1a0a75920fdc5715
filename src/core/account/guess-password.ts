import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary as common } from '@zxcvbn-ts/language-common';
import { dictionary as english } from '@zxcvbn-ts/language-en';

/** Ten billion guesses. A wrapped key can be guessed at offline, so nothing less will do. */
const TOP_SCORE = 4;

const TRADE_WORDS = ['notary', 'notarypublic', 'sealbook', 'notarize', 'journal', 'signing', 'agent'];

// Longer text and more substitutions would take a phone seconds.
const zxcvbn = new ZxcvbnFactory({
  dictionary: { ...common, ...english, trade: TRADE_WORDS },
  graphs: adjacencyGraphs,
  maxLength: 48,
  l33tMaxSubstitutions: 32,
});

export const isGuessable = (password: string, personalWords: string[]): boolean =>
  zxcvbn.check(password, personalWords).score < TOP_SCORE;
