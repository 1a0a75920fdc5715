import type { ActDetails, EntryContent, EntryDocument, Person } from '../entry';
import type { Scope } from './shape';
import type { FIELDS } from './table';

type Table = typeof FIELDS;
export type FieldKey = keyof Table;
type KeysWith<Shape> = { [Key in FieldKey]: Table[Key] extends Shape ? Key : never }[FieldKey];

/** The fields that a template holds. */
export type BuiltInKey = KeysWith<{ starts: string }>;

/** The keys under which a record holds the fields of a scope. */
export type ValueKey<In extends Scope = Scope> = {
  [Key in FieldKey]: Table[Key] extends { parts: infer Parts } ? keyof Parts : Key;
}[KeysWith<{ scope: In }>];

/** What holds a record together, or is worked into its lines, rather than being a field. */
interface Framework {
  signer: 'id' | 'role' | 'forIds' | 'idMethod' | 'source' | 'customValues' | SignatureKey;
  act: 'signerId';
  document: 'id' | 'actType' | 'kind' | 'oral' | 'acts' | 'customValues';
  entry:
    | 'id'
    | 'commission'
    | 'commissionId'
    | 'template'
    | 'actType'
    | 'appointmentAt'
    | 'performed'
    | 'location'
    | 'amounts'
    | 'customValues'
    | 'signers'
    | 'witnesses'
    | 'documents';
}
type SignatureKey = 'signature' | 'signedAt' | 'signedWhere' | 'signedByMark' | 'signedOnPaper';

export interface Owners {
  signer: Person;
  act: ActDetails;
  document: EntryDocument;
  entry: EntryContent;
}

type Mismatches = {
  [In in Scope]:
    Exclude<keyof Owners[In], ValueKey<In> | Framework[In]> | Exclude<ValueKey<In>, keyof Owners[In]>;
};
type None<Keys extends never> = Keys;
/** Fails to compile, naming the key, when the format has a value that the table lacks, or the reverse. */
export type Complete = None<Mismatches[Scope]>;
