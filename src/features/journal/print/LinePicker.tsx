import { useState } from 'react';

import { currentRecord } from '@/core/model/corrected';
import { capacityInWords, phrases } from '@/core/model/lines';
import { actName, fullName } from '@/core/model/parts';
import type { CopyPart } from '@/core/output/print/copy';
import { copyableLines, lineName } from '@/core/output/print/copy/scope';
import { Button, CheckRow, ChoiceRow, ListGroup, Sheet } from '@/design';

interface LinePickerProps {
  part: CopyPart;
  /** With no lines, the entry leaves the copy. */
  onPick(part: CopyPart): void;
  onClose(): void;
}

/** Shows one signer's lines at a time, since an entry can hold thousands. */
export function LinePicker({ part: { entry, lines: before }, onPick, onClose }: LinePickerProps) {
  const record = currentRecord(entry);
  const all = copyableLines(record);
  const [lines, setLines] = useState(before);
  const [signerId, setSignerId] = useState(all[(before[0] ?? 1) - 1]?.person.id);
  const shown = all.filter(({ person }) => person.id === signerId);
  const chosen = new Set(lines);

  const signers = record.signers.map((signer) => {
    const count = all.filter(({ person, number }) => person === signer && chosen.has(number)).length;
    return [signer.id, count > 0 ? `${fullName(signer)} (${count})` : fullName(signer)] as const;
  });

  const choose = (changed: typeof all) => (on: boolean) =>
    setLines(
      all
        .filter((line) => (changed.includes(line) ? on : chosen.has(line.number)))
        .map(({ number }) => number),
    );

  const footer = (
    <Button
      label={lines.length === 0 && before.length > 0 ? 'Leave this entry out' : 'Continue'}
      disabled={lines.length + before.length === 0}
      onPress={() => onPick({ entry, lines })}
    />
  );
  return (
    <Sheet title={`Lines of entry ${entry.seq}`} onClose={onClose} footer={footer}>
      {signers.length > 1 && (
        <ListGroup>
          <ChoiceRow
            label="Signer"
            options={Object.fromEntries(signers)}
            value={signerId}
            onChange={setSignerId}
          />
        </ListGroup>
      )}
      <ListGroup>
        {shown.length > 1 && (
          <CheckRow
            label="All of this signer’s lines"
            value={shown.every(({ number }) => chosen.has(number))}
            onChange={choose(shown)}
          />
        )}
        {shown.map((line) => (
          <CheckRow
            key={line.number}
            label={line.act?.document.title ?? 'No document recorded'}
            detail={phrases(
              `Line ${lineName(entry.seq, line)}`,
              actName((line.act?.document ?? record).actType, record),
              line.act && capacityInWords(line.act),
              (line.act?.declinedReason ?? record.declinedReason) && 'Declined',
            ).join(' · ')}
            value={chosen.has(line.number)}
            onChange={choose([line])}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
