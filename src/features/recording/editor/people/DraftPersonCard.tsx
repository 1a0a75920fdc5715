import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, today } from '@/core/model/display';
import type { DraftPerson, Role } from '@/core/model/draft';
import { ID_METHODS, ID_TYPES } from '@/core/model/vocabulary';
import { findPerson, isBlankPerson, nameOf } from '@/core/rules/draft/parts';
import { removePerson } from '@/core/rules/draft/person-edits';
import { expiredIdVerdict } from '@/core/rules/states';
import { parseDate } from '@/core/rules/typing/date';
import { cleanLine } from '@/core/rules/typing/text';
import { Banner, IconTile, ListGroup, Pill, Row, SPACE, Text } from '@/design';

import { CameraDeniedBanner } from '../../scan/CameraDeniedBanner';
import { useEditing, useEditorView } from '../editing';
import { Expandable } from '../Expandable';
import { Field } from '../Field';
import { PersonForm } from './PersonForm';
import { SigningPreview } from './SigningPreview';
import { usePerson } from './usePerson';

interface PersonProps {
  id: string;
  role: Role;
}

export const DraftPersonCard = memo(function DraftPersonCard({ id, role }: PersonProps) {
  const { commission, clock, current, edit, ask } = useEditing();
  const signed = usePerson(id, ({ signing }) => !!signing);
  // A selector runs on every keystroke, so the dates are parsed outside it.
  const idDates = usePerson(id, typedIdDates);
  const expired = idDates && expiryWarning(idDates, commission.state, today(clock));
  const cameraDenied = useEditorView(({ cameraDeniedFor }) => cameraDeniedFor === id);
  const notices = (cameraDenied || expired || signed) && (
    <>
      {cameraDenied && <CameraDeniedBanner />}
      {!!expired && <Banner tone="danger" title="ID expired" message={expired} />}
      {signed && <SigningPreview id={id} />}
    </>
  );

  async function remove() {
    const person = findPerson(current(), id);
    if (!person) return;
    const question = {
      title: `Remove ${nameOf(person) || `this ${role}`}?`,
      message: `Their details${person.signing ? ' and signature' : ''} will be deleted from this draft.`,
      confirmLabel: 'Remove',
      risky: true,
    };
    if (isBlankPerson(person) || (await ask(question))) await edit(removePerson(id));
  }

  return (
    <Field spot={{ ownerId: id, key: 'card' }}>
      {() => (
        <ListGroup>
          <Expandable
            id={id}
            kind={role}
            onRemove={remove}
            leading={
              <IconTile
                name={signed ? 'checkmark' : 'person'}
                tone={signed ? 'success' : 'accent'}
                size={40}
              />
            }
            summary={<Summary id={id} role={role} />}
            notices={notices}
          >
            <PersonForm id={id} role={role} />
          </Expandable>
        </ListGroup>
      )}
    </Field>
  );
});

const typedIdDates = ({ idMethod, typed: { idIssued, idExpires } }: DraftPerson) =>
  idMethod === 'id' ? { idIssued, idExpires } : undefined;

function expiryWarning(typed: DraftPerson['typed'], state: string, date: string): string | undefined {
  const idExpires = parseDate(typed.idExpires).value;
  if (!idExpires) return undefined;
  const verdict = expiredIdVerdict(state, { idExpires, idIssued: parseDate(typed.idIssued).value }, date);
  return verdict && `It expired on ${formatDate(idExpires)}. ${verdict.message}`;
}

function identification({ idMethod, idType, source, typed }: DraftPerson): string {
  if (idMethod !== 'id') return ID_METHODS[idMethod];
  const parts = [idType && ID_TYPES[idType], cleanLine(typed.idIssuer), source === 'scan' && 'Scanned'];
  return parts.filter(Boolean).join(' · ') || 'No ID yet';
}

function Summary({ id, role }: PersonProps) {
  const name = usePerson(id, nameOf);
  const identified = usePerson(id, identification);
  const signing = usePerson(id, (person) => person.signing);
  const printed = usePerson(id, (person) => !!person.thumbprint);
  return (
    <>
      <Text variant="strong" numberOfLines={2}>
        {name || `New ${role}`}
      </Text>
      <Text variant="supporting" ink="secondary" numberOfLines={2}>
        {identified}
      </Text>
      {signing && (
        <Row wrap gap="xs" style={styles.pills}>
          <Pill label={signing.signedByMark ? 'Signed by mark' : 'Signed'} tone="success" />
          {printed && <Pill label="Thumbprint" tone="success" />}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pills: { marginTop: SPACE.xs } });
