import { useState } from 'react';

import type { EntryRecord } from '@/core/model/entry';
import { roleInWords } from '@/core/model/lines';
import { actName, fullName, peopleOf } from '@/core/model/parts';
import { targetsOf, type Target } from '@/core/rules/correction/targets';
import { Avatar, ListGroup, ListRow, Section, Sheet, ValueRow } from '@/design';

interface TargetPickerProps {
  seq: number;
  record: EntryRecord;
  onPick(target: Target): void;
  onClose(): void;
}

/** Asks whose value was wrong, and then which. */
export function TargetPicker({ seq, record, onPick, onClose }: TargetPickerProps) {
  const [owner, setOwner] = useState<{ id?: string; name: string }>();
  const ownerRow = (name: string, id?: string) => ({
    label: name,
    'aria-label': name,
    onPress: () => setOwner({ id, name }),
  });

  const rowsOf = (targets: Target[]) => (
    <ListGroup>
      {targets.map((target) => (
        <ValueRow
          key={target.key}
          label={target.input.label}
          value={target.shown}
          placeholder="Add"
          onPress={() => onPick(target)}
        />
      ))}
    </ListGroup>
  );

  if (owner) {
    const [own = [], ...lines] = targetsOf(seq, record, owner.id);
    const empty = own.filter(({ shown }) => !shown);
    return (
      <Sheet key="values" title={owner.name} onClose={() => setOwner(undefined)}>
        {empty.length < own.length && rowsOf(own.filter(({ shown }) => shown))}
        {lines.map((targets, at) => (
          <Section key={at} title={targets[0]?.of ?? ''}>
            {rowsOf(targets)}
          </Section>
        ))}
        {empty.length > 0 && <Section title="Not recorded">{rowsOf(empty)}</Section>}
      </Sheet>
    );
  }
  return (
    <Sheet title="What was wrong?" onClose={onClose}>
      <Section title="People">
        <ListGroup>
          {peopleOf(record).map((person) => (
            <ListRow
              key={person.id}
              strong
              leading={<Avatar name={fullName(person)} />}
              detail={roleInWords(person, record)}
              {...ownerRow(fullName(person), person.id)}
            />
          ))}
        </ListGroup>
      </Section>
      {record.documents.length > 0 && (
        <Section title="Documents and their fees">
          <ListGroup>
            {record.documents.map(({ id, title, actType }) => (
              <ListRow key={id} strong detail={actName(actType, record)} {...ownerRow(title, id)} />
            ))}
          </ListGroup>
        </Section>
      )}
      <ListGroup>
        <ListRow {...ownerRow('Place, notes and other details')} />
      </ListGroup>
    </Sheet>
  );
}
