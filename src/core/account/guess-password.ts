import type { ZxcvbnFactory } from '@zxcvbn-ts/core';

/** Ten billion guesses. A wrapped key can be guessed at offline, so nothing less will do. */
const TOP_SCORE = 4;

const TRADE_WORDS = ['notary', 'notarypublic', 'sealbook', 'notarize', 'journal', 'signing', 'agent'];

/** Its word lists come to over a megabyte. */
async function loadZxcvbn(): Promise<ZxcvbnFactory> {
  const [core, common, english] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
    import('@zxcvbn-ts/language-en'),
  ]);
  return new core.ZxcvbnFactory({
    dictionary: { ...common.dictionary, ...english.dictionary, trade: TRADE_WORDS },
    graphs: common.adjacencyGraphs,
    // Its time grows steeply with both.
    maxLength: 48,
    l33tMaxSubstitutions: 32,
  });
}

let zxcvbn: ZxcvbnFactory | undefined;

export async function isGuessable(password: string, personalWords: string[]): Promise<boolean> {
  zxcvbn ??= await loadZxcvbn();
  return zxcvbn.check(password, personalWords).score < TOP_SCORE;
}
