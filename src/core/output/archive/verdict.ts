import { isLost, type Superseded } from './superseded';
import type { ArchiveCheck } from './verify-archive';
import { formatCount, formatFirstOf } from '../../model/display';
import { sentences } from '../../rules/states/wording';
import { nameOfRecord } from '../verify/verify-ledger';
import { uncoveredNote, WHAT_IT_PROVES } from '../verify/wording';

export interface Verdict {
  /** Nothing that a reader of the archive sees is unverified. */
  whole: boolean;
  title: string;
  message: string;
  notes: { title: string; message: string }[];
}

const CODE_FOUND = {
  ledger: 'It reaches the receipt code that you gave.',
  superseded:
    'The receipt code that you gave is from before the server lost part of the journal. All that it covered is here, unchanged.',
};

function noteOn({ items, signed }: Superseded): Verdict['notes'][number] {
  const lost = items.filter(isLost);
  const moved = items.filter(({ kind, seq, seqNow = seq }) => kind === 'entry' && seqNow !== seq);
  const records = formatCount(items.length, 'record');
  return {
    title: signed ? 'The server once lost part of this journal' : 'An earlier receipt can’t be checked',
    message: sentences(
      signed
        ? `It signed for ${records} that it later no longer had, as happens when it is restored from a backup.`
        : `The archive says that the server lost ${records}, but the receipt for them names none of the server’s keys.`,
      'What a phone sent again has a later time of arrival.',
      lost[0]
        ? `Not among the verified records: ${formatFirstOf(nameOfRecord(lost[0]).toLowerCase(), lost.length)}, as numbered then.`
        : 'Nothing is missing or changed.',
      moved[0] &&
        `Renumbered: ${formatFirstOf(`entry ${moved[0].seq} (now ${moved[0].seqNow})`, moved.length)}.`,
    ),
  };
}

/** The same words on the viewer's page and in the terminal. `here` is the address of that page. */
export function verdictOn(check: ArchiveCheck, here?: string): Verdict {
  const { pagesChecked, uncovered, superseded, codeIn, verifyAt } = check;
  const limits = sentences(
    !pagesChecked &&
      'This version of Sealbook can’t check this archive’s pages, spreadsheet or README, so don’t rely on them.',
    uncovered > 0 && uncoveredNote(uncovered),
    uncovered > 0 && pagesChecked && 'What the pages and spreadsheet show of those is not verified.',
    superseded.some(({ items }) => items.some(isLost)) &&
      'An earlier receipt covers records that are not among those.',
    here &&
      verifyAt &&
      verifyAt !== here &&
      `The archive sends its readers to ${verifyAt}, which is not this site.`,
  );
  const notes = superseded.map(noteOn);
  if (verifyAt && !here) {
    notes.push({
      title: `The archive sends its readers to ${verifyAt}`,
      message: 'No receipt covers that address.',
    });
  }
  return {
    whole: !limits,
    title: !pagesChecked ? 'Only the records were checked' : limits ? 'Verified in part' : 'Verified',
    message: sentences(
      WHAT_IT_PROVES,
      codeIn && CODE_FOUND[codeIn],
      limits || 'The pages, spreadsheet and README match them.',
    ),
    notes,
  };
}
