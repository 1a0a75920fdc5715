import { useState } from 'react';

import { distinct } from '@/core/lists';
import { actName, actsOf, fullName } from '@/core/model/parts';
import type { JournalEntry } from '@/core/model/source';
import { CheckRow, ChoiceChips, ListGroup } from '@/design';

interface LinePickerProps {
  entry: JournalEntry;
  lines: number[];
  onChange(lines: number[]): void;
}

/** Shows one signer's lines at a time, since an entry can hold thousands. */
export function LinePicker({ entry: { seq, record }, lines, onChange }: LinePickerProps) {
  const acts = actsOf(record);
  const [signerId, setSignerId] = useState(acts[0]?.signer.id);
  const shown = acts.filter(({ signer }) => signer.id === signerId);
  const chosen = new Set(lines);

  const signers = distinct(acts.map(({ signer }) => signer)).map((person) => {
    const count = acts.filter(({ signer, line }) => signer === person && chosen.has(line)).length;
    return [person.id, count > 0 ? `${fullName(person)} (${count})` : fullName(person)] as const;
  });

  const choose = (changed: typeof acts) => (on: boolean) =>
    onChange(
      acts.filter((act) => (changed.includes(act) ? on : chosen.has(act.line))).map(({ line }) => line),
    );

  return (
    <>
      {signers.length > 1 && (
        <ChoiceChips
          label="Signer"
          options={Object.fromEntries(signers)}
          value={signerId}
          onChange={setSignerId}
        />
      )}
      <ListGroup>
        {shown.length > 1 && (
          <CheckRow
            label="All of this signer’s lines"
            value={shown.every(({ line }) => chosen.has(line))}
            onChange={choose(shown)}
          />
        )}
        {shown.map((act) => (
          <CheckRow
            key={act.line}
            label={act.document.title}
            detail={`Line ${seq}.${act.line} · ${actName(act.document.actType, record)}`}
            value={chosen.has(act.line)}
            onChange={choose([act])}
          />
        ))}
      </ListGroup>
    </>
  );
}
