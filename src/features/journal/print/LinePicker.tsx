import { useState } from 'react';

import { distinct } from '@/core/lists';
import type { EntryRecord } from '@/core/model/entry';
import { capacityInWords, phrases } from '@/core/model/lines';
import { actName, actsOf, fullName } from '@/core/model/parts';
import { CheckRow, ChoiceRow, ListGroup } from '@/design';

interface LinePickerProps {
  seq: number;
  record: EntryRecord;
  lines: number[];
  onChange(lines: number[]): void;
}

/** Shows one signer's lines at a time, since an entry can hold thousands. */
export function LinePicker({ seq, record, lines, onChange }: LinePickerProps) {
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
            value={shown.every(({ line }) => chosen.has(line))}
            onChange={choose(shown)}
          />
        )}
        {shown.map((act) => (
          <CheckRow
            key={act.line}
            label={act.document.title}
            detail={phrases(
              `Line ${seq}.${act.line}`,
              actName(act.document.actType, record),
              capacityInWords(act),
              act.declinedReason && 'Declined',
            ).join(' · ')}
            value={chosen.has(act.line)}
            onChange={choose([act])}
          />
        ))}
      </ListGroup>
    </>
  );
}
