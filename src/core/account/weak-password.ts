export const SHORTEST_PASSWORD = 12;
const LONGEST_PASSWORD = 256;
/** What must remain once each part that a guesser would try first counts as one character. */
const FEWEST_SURPRISES = 9;

const COMMON_WORDS =
  /p[a@4][s$5]{2}(w[o0]r?d|phrase)?|n[o0]t[a@4]r(y|ies|ize)|sealbook|journal|public|signing|welcome|letmein|iloveyou|changeme|trustno|admin|secret|monkey|dragon|sunshine|princess|superman|(foot|base|basket)ball|spring|summer|autumn|winter|(19|20)\d\d/g;

const RUNS = [
  'abcdefghijklmnopqrstuvwxyz',
  '01234567890',
  'qwertyuiopasdfghjklzxcvbnm',
  '1qaz2wsx3edc4rfv5tgb6yhn',
  'qazwsxedcrfvtgbyhn',
  '1q2w3e4r5t6y7u8i9o0p',
  '!@#$%^&*()',
].flatMap((run) => [run, [...run].reverse().join('')]);

/** Drops each character that only carries on a run, as the 3, 4 and 5 of 12345 do. */
const withoutRuns = (text: string) =>
  [...text].filter(
    (_, index, all) =>
      index < 2 || !RUNS.some((run) => run.includes(all.slice(index - 2, index + 1).join(''))),
  );

/** Why a new password is refused, or undefined when it will do. */
export function passwordWeakness(password: string, email: string): string | undefined {
  const folded = password.normalize('NFKC').toLowerCase();
  const { length } = [...folded];
  if (length > LONGEST_PASSWORD) return `Use at most ${LONGEST_PASSWORD} characters.`;
  if (length < SHORTEST_PASSWORD)
    return `Use at least ${SHORTEST_PASSWORD} characters. Four unrelated words work well.`;

  const isGuessable = (text: string) =>
    withoutRuns(text.replace(COMMON_WORDS, '_').replace(/(.+?)\1+/g, '$1')).length < FEWEST_SURPRISES;
  if (isGuessable(folded))
    return 'This is too easy to guess. Avoid common words, repeats and runs like 1234. Four unrelated words work well.';

  const emailWords: string[] = email.toLowerCase().match(/[a-z0-9]{3,}/g) ?? [];
  if (isGuessable(emailWords.reduce((rest, word) => rest.replaceAll(word, '_'), folded)))
    return 'This is too close to your email address. Four unrelated words work well.';
  return undefined;
}
