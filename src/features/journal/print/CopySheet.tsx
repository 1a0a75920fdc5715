import { useState } from 'react';

import { currentRecord } from '@/core/model/corrected';
import { actsOf, fullName } from '@/core/model/parts';
import type { JournalEntry } from '@/core/model/source';
import { additionsFor, type Addition } from '@/core/output/print/copy-additions';
import { Button, CheckRow, ListGroup, ListRow, Section, Sheet, Text } from '@/design';

import { LinePicker } from './LinePicker';
import { PrintActions } from './PrintActions';

const LINES_NAMED = 6;

/** A copy for a member of the public or a court: first its lines, then what to add to them. */
export function CopySheet({ entry, onClose }: { entry: JournalEntry; onClose(): void }) {
  const record = currentRecord(entry);
  const onlyLine = actsOf(record).length === 1;
  const [lines, setLines] = useState(onlyLine ? [1] : []);
  const [picking, setPicking] = useState(!onlyLine);
  const [additions, setAdditions] = useState<Addition[]>([]);

  if (picking) {
    const next = <Button label="Continue" disabled={lines.length === 0} onPress={() => setPicking(false)} />;
    return (
      <Sheet key="lines" title="Choose the lines to copy" onClose={onClose} footer={next}>
        <LinePicker seq={entry.seq} record={record} lines={lines} onChange={setLines} />
      </Sheet>
    );
  }

  const offered = additionsFor(entry, lines, additions);
  const names = new Set(
    actsOf(record).flatMap(({ line, signer }) => (lines.includes(line) ? fullName(signer) : [])),
  );
  const numbers = lines.map((line) => `${entry.seq}.${line}`).join(', ');
  const chosen =
    lines.length > LINES_NAMED
      ? `${lines.length} lines`
      : `${lines.length > 1 ? 'Lines' : 'Line'} ${numbers}`;
  return (
    <Sheet
      title={`Copy from entry ${entry.seq}`}
      onClose={onClose}
      footer={<PrintActions request={{ kind: 'copy', entry, lines, additions }} onDone={onClose} />}
    >
      <ListGroup>
        <ListRow
          label={`${chosen}: ${[...names].join(', ')}`}
          detail="Date, document, act, name, address, how identified, fee and signature. Other signers are left out."
          onPress={onlyLine ? undefined : () => setPicking(true)}
        />
      </ListGroup>
      {offered.length > 0 && (
        <Section title="Left out unless you add it">
          <ListGroup>
            {offered.map(({ key, label, value }) => (
              <CheckRow
                key={key}
                label={label}
                detail={value}
                value={additions.includes(key)}
                onChange={(on) =>
                  setAdditions(on ? [...additions, key] : additions.filter((other) => other !== key))
                }
              />
            ))}
          </ListGroup>
          <Text variant="supporting" ink="secondary">
            Other signers’ names are withheld from anything you typed, but read it before you add it.
          </Text>
        </Section>
      )}
    </Sheet>
  );
}
