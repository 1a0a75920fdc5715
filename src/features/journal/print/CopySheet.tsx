import { useMemo, useRef, useState } from 'react';

import { DeliverActions } from '@/components/tasks/DeliverActions';
import { formatCount } from '@/core/model/display';
import { phrases } from '@/core/model/lines';
import type { EntryFilter, JournalEntry } from '@/core/model/source';
import { preparePrintout } from '@/core/output/print';
import {
  CopyChanged,
  makeCopy,
  withPart,
  type Copy,
  type CopyChoice,
  type CopyPart,
} from '@/core/output/print/copy';
import { certifiedPages, claimsOf } from '@/core/output/print/copy/certification';
import { copyableLines } from '@/core/output/print/copy/scope';
import type { ReportProgress } from '@/core/progress';
import { feeInWords } from '@/core/rules/requests/terms';
import { Banner, Card, Section, Sheet, Text, useConfirm } from '@/design';
import { useListedCommissions } from '@/providers/commissions';
import { useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/useNow';

import { CopyContents } from './CopyContents';
import { CopyPreview } from './CopyPreview';
import { EntryPicker } from './EntryPicker';
import { LinePicker } from './LinePicker';

export interface CopySheetProps {
  /** The entry to start with. Without one, it starts with a search. */
  entry?: JournalEntry;
  search?: EntryFilter;
  /** It has been printed, shared or saved, or that was canceled unseen. Absent where no log can be kept. */
  onGone?(copy: Copy, pages: number): void;
  onClose(): void;
}

/** An entry's only line needs no choosing. */
const partOf = (entry: JournalEntry): CopyPart => ({
  entry,
  lines: copyableLines(entry.record).length === 1 ? [1] : [],
});

/** The one way to make a copy for a member of the public or a court: choose its lines, read it, and print it. */
export function CopySheet({ entry, search = {}, onGone, onClose }: CopySheetProps) {
  const [first] = useState(entry && partOf(entry));
  const [choice, setChoice] = useState<CopyChoice>({
    parts: first?.lines.length ? [first] : [],
    additions: [],
    taps: {},
  });
  const [picking, setPicking] = useState(first?.lines.length ? undefined : first);
  const [searching, setSearching] = useState(!entry);
  const [filter, setFilter] = useState(search);
  const isEmpty = choice.parts.length === 0;

  function take(part: CopyPart) {
    const changed = withPart(choice, part);
    setChoice(changed);
    setPicking(undefined);
    setSearching(changed.parts.length === 0);
  }

  function open(found: JournalEntry) {
    const part = partOf(found);
    const { lines = [] } = choice.parts.find((each) => each.entry.record.id === found.record.id) ?? {};
    if (part.lines.length > 0) take(part);
    else setPicking({ ...part, lines });
  }

  return (
    <>
      {!isEmpty && (
        <Review
          {...{ choice, setChoice, onGone, onClose }}
          onLines={setPicking}
          onAnotherEntry={() => setSearching(true)}
        />
      )}
      {searching && (
        <EntryPicker
          filter={filter}
          onFilter={setFilter}
          chosenIds={choice.parts.map((part) => part.entry.record.id)}
          onPick={open}
          onClose={isEmpty ? onClose : () => setSearching(false)}
        />
      )}
      {picking && (
        <LinePicker
          part={picking}
          onPick={take}
          onClose={isEmpty && !searching ? onClose : () => setPicking(undefined)}
        />
      )}
    </>
  );
}

interface ReviewProps extends Pick<CopySheetProps, 'onGone' | 'onClose'> {
  choice: CopyChoice;
  setChoice(choice: CopyChoice): void;
  onLines(part: CopyPart): void;
  onAnotherEntry(): void;
}

function Review({ choice, setChoice, onGone, onClose, ...contents }: ReviewProps) {
  const source = useSource();
  const { clock, cryptography } = useServices();
  const confirm = useConfirm();
  const held = useListedCommissions();
  const today = useToday();
  const copy = useMemo(() => makeCopy(choice), [choice]);
  const pages = useMemo(() => certifiedPages(copy, held, today).pages.length, [copy, held, today]);
  const fee = feeInWords(copy.entries[0]?.commission.state ?? '', pages);
  const gone = useRef<CopyChoice>(undefined);

  async function make(report: ReportProgress) {
    try {
      return await preparePrintout({ kind: 'copy', ...choice }, { source, clock, cryptography, report });
    } catch (error) {
      if (error instanceof CopyChanged) setChoice({ ...choice, parts: error.parts });
      throw error;
    }
  }

  async function close() {
    const tookWork = choice.parts.length > 1 || Object.keys(choice.taps).length > 0;
    const question = {
      title: 'Discard this copy?',
      message: 'The lines and words that you chose are not kept.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep working',
      risky: true,
    };
    if (!tookWork || gone.current === choice || (await confirm(question))) onClose();
  }

  // Any change stops a printout that is under way, and starts again at the first volume.
  const footer = (
    <DeliverActions
      key={JSON.stringify({ ...choice, parts: choice.parts.map(({ entry, lines }) => [entry.hash, lines]) })}
      printable
      make={make}
      onGone={() => {
        gone.current = choice;
        onGone?.(copy, pages);
      }}
    />
  );
  return (
    <Sheet title="Read the copy" onClose={() => void close()} footer={footer}>
      {!onGone && (
        <Banner
          tone="neutral"
          message="A copy made here is not logged. Note it in the app, under Requests in Settings."
        />
      )}
      <CopyContents
        {...contents}
        choice={choice}
        copy={copy}
        onAdditions={(additions) => setChoice({ ...choice, additions })}
      />
      <Text variant="supporting" ink="secondary">
        Struck words will not be printed. Sealbook strikes what may be about other people, and can miss some.
        Tap a row, then any word, to withhold or restore it.
      </Text>
      <CopyPreview
        copy={copy}
        onTap={(key, at, withheld) =>
          setChoice({ ...choice, taps: { ...choice.taps, [key]: { ...choice.taps[key], [at]: withheld } } })
        }
      />
      <Section title="Certification">
        <Card>
          <Text>{`I ${claimsOf(copy)}`}</Text>
        </Card>
        <Text variant="supporting" ink="secondary">
          {phrases(formatCount(pages, 'page'), fee && `You may charge ${fee}`).join(' · ')}
        </Text>
      </Section>
    </Sheet>
  );
}
