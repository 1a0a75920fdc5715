import { preparePrintout } from '..';

const textOf = (markup) => markup.replace(/(<[^>]*>|\s)+/g, ' ').trim();

export const copyRequest = (entry, lines, additions = [], taps = {}) => ({
  kind: 'copy',
  parts: [{ entry, lines }],
  additions,
  taps,
});

export async function printed({ journal, device }, request, report = () => {}) {
  const verifyAt = 'https://sealbook.example/verify';
  const { parts } = await preparePrintout(request, {
    source: journal,
    clock: device.clock,
    cryptography: device.cryptography,
    report,
    verifyAt,
  });
  let markup = '';
  for await (const part of parts) markup += part;
  const each = (pattern) => markup.match(pattern).map(textOf);
  return {
    markup,
    text: textOf(markup),
    pages: each(/<section[^]*?<\/section>/g),
    rows: each(/<tr class[^]*?<\/tr>/g),
  };
}
