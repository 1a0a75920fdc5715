import { formatName } from '@/core/model/display';
import type { Draft } from '@/core/model/draft';
import { ROLES } from '@/core/model/vocabulary';
import { fieldsFor, personSituation } from '@/core/rules/draft/fields';
import { findPerson, inNeedOf, isBlankPerson, nameOf, servedBy } from '@/core/rules/draft/parts';
import { changePerson, removePerson } from '@/core/rules/draft/person-edits';
import { Banner, IconButton, ListGroup, Section, TickList } from '@/design';
import { usePhone } from '@/providers/services';

import { IdCheckBanner } from '../../scan/IdCheckBanner';
import { useEditing } from '../editing';
import { EditorSheet } from '../EditorSheet';
import { Capacities } from './Capacities';
import { Identification } from './Identification';
import { PersonInput } from './PersonInput';
import { SignatureSection } from './SignatureSection';
import { useExpiry, usePerson } from './usePerson';
import { ProblemBanner } from '../inputs/ProblemBanner';

export function PersonSheet({ id, cameraDenied }: { id: string; cameraDenied?: boolean }) {
  const { current, edit, ask, closeSheet } = useEditing();
  const role = usePerson(id, (person) => person.role);
  const idCheck = usePerson(id, (person) => (person.idMethod === 'id' ? person.idCheck : undefined));
  if (!role) return null;

  const titleIn = (draft: Draft) => {
    const person = findPerson(draft, id);
    return (person && formatName(nameOf(person))) || ROLES[role];
  };

  async function remove() {
    const person = findPerson(current(), id);
    if (!person) return;
    const question = {
      title: `Remove ${nameOf(person) || 'this person'}?`,
      message: `Their details${person.signing ? ' and signature' : ''} will be deleted from this draft.`,
      confirmLabel: 'Remove',
      risky: true,
    };
    if ((isBlankPerson(person) || (await ask(question))) && (await edit(removePerson(id)))) closeSheet();
  }

  /** A form that was left empty leaves nobody behind. */
  function close() {
    const person = findPerson(current(), id);
    if (person && isBlankPerson(person) && !person.idType && ['id', 'none'].includes(person.idMethod))
      void edit(removePerson(id));
    closeSheet();
  }

  return (
    <EditorSheet
      title={titleIn}
      onClose={close}
      action={
        <IconButton
          label={role === 'signer' ? 'Remove signer' : 'Remove person'}
          icon="trash-outline"
          ink="secondary"
          onPress={remove}
        />
      }
    >
      {cameraDenied && <CameraDeniedBanner />}
      <ProblemBanner ownerId={id} about="person" />
      <ProblemBanner ownerId={id} about="documents" />
      <ExpiryBanner id={id} />
      <IdCheckBanner idCheck={idCheck} />
      <PersonFields id={id} />
      {role === 'signer' ? <Capacities id={id} /> : <ThereFor id={id} />}
      <SignatureSection id={id} />
    </EditorSheet>
  );
}

function ExpiryBanner({ id }: { id: string }) {
  const message = useExpiry(id);
  return !!message && <Banner tone="danger" title="ID expired" message={message} />;
}

/** The template's fields in order, with the way they were identified just above those that depend on it. */
function PersonFields({ id }: { id: string }) {
  const { template } = useEditing();
  const situation = usePerson(id, (person, draft) => personSituation(draft, person)) ?? {};
  const keysIf = (idMethod: 'id' | 'none') =>
    fieldsFor(template, 'signer', { ...situation, idMethod }).map(({ key }) => key);
  const [withId, without] = [keysIf('id'), keysIf('none')];
  const firstOfId = withId.findIndex((key) => !without.includes(key));
  const fields = fieldsFor(template, 'signer', situation);
  const start =
    firstOfId < 0 ? fields.length : fields.filter(({ key }) => withId.indexOf(key) < firstOfId).length;
  const end = fields.findLastIndex(({ key }) => !without.includes(key)) + 1 || start;
  // A thumbprint is given with the signature.
  const rows = (from: number, to?: number) =>
    fields
      .slice(from, to)
      .flatMap(({ key, inputs }) => (key === 'thumbprint' ? [] : inputs))
      .map((input) => <PersonInput key={input.key} id={id} input={input} />);
  return (
    <>
      {rows(0, start).length > 0 && <ListGroup>{rows(0, start)}</ListGroup>}
      <Identification id={id}>{rows(start, end)}</Identification>
      {rows(end).length > 0 && <ListGroup>{rows(end)}</ListGroup>}
    </>
  );
}

function ThereFor({ id }: { id: string }) {
  const { edit } = useEditing();
  const among = usePerson(id, ({ role }, draft) => inNeedOf(draft, role)) ?? [];
  const served = usePerson(id, (person, draft) => servedBy(draft, person).map((one) => one.id)) ?? [];
  return (
    <>
      {(among.length > 1 || served.length < among.length) && (
        <Section title="There for">
          <TickList
            label="There for"
            options={among.map((person) => ({
              value: person.id,
              label: formatName(nameOf(person)) || 'New signer',
            }))}
            values={served}
            onChange={(forIds) => edit(changePerson(id, () => ({ forIds })))}
          />
        </Section>
      )}
      <ProblemBanner ownerId={id} about="forIds" />
    </>
  );
}

/** Heads the manual form when it opened because the camera was denied. */
function CameraDeniedBanner() {
  const { handoff } = usePhone();
  return (
    <Banner
      tone="warning"
      icon="camera-outline"
      title="Camera access is off"
      message="Sealbook needs the camera to scan an ID. You can type the details instead."
      action={{ label: 'Open settings', onPress: () => void handoff.openDeviceSettings() }}
    />
  );
}
