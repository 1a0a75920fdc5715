const NUMERAL = /^(ii|iii|iv)\W?$/;
const SUFFIX = /^(jr|sr|ii|iii|iv)\W?$/;

/** Van and Le are left out: they are as often Vietnamese names. */
const PARTICLE = /^(de|del|da|dos|von)$/;
const PAIRED_PARTICLES = /^(de (la|las|los)|v[ao]n (de|den|der))$/;

const capitalized = (word: string) =>
  word
    .replace(/'/g, '’')
    .replace(/[\p{L}\p{M}’]+/gu, (part) =>
      part.replace(
        /^(mc|[dlo]’)?(.)/u,
        (_, prefix = '', first: string) => upperFirst(prefix) + first.toUpperCase(),
      ),
    );

const upperFirst = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** A name that a card gives in capitals, as people write it. Any other stays as it was typed. For lists only. */
export function formatName(name: string): string {
  if (name !== name.toUpperCase()) return name;

  const words = name.toLowerCase().split(' ');
  const isParticle = (word: string, at: number) => {
    const next = words[at + 1];
    if (!next || SUFFIX.test(next)) return false;
    const paired = [`${words[at - 1]} ${word}`, `${word} ${next}`].some((pair) =>
      PAIRED_PARTICLES.test(pair),
    );
    return paired || (at > 0 && PARTICLE.test(word));
  };
  return words
    .map((word, at) => {
      // "TJ" is a pair of initials.
      if (at > 0 ? NUMERAL.test(word) : /^[a-z]j$/.test(word)) return word.toUpperCase();
      return isParticle(word, at) ? word : capitalized(word);
    })
    .join(' ');
}
