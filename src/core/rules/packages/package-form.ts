import type { PackageDocument } from './completion';
import { titlesFromText } from './pasted-list';
import { usualActType } from './usual-act';
import { LIMITS } from '../../limits';
import type { DocumentPackage } from '../../model/settings';
import { plainWords } from '../typing/plain-words';
import { cleanLine, parseLine } from '../typing/text';

/** Titles can repeat and change, so a row being edited has a key of its own. */
export interface PackageRow extends PackageDocument {
  key: string;
}

/** A package as it is being typed. */
export interface PackageForm {
  name: string;
  rows: PackageRow[];
  /** Typed or pasted, and not yet turned into rows. */
  pending: string;
}

export function withDocuments(form: PackageForm, documents: PackageDocument[]): PackageForm {
  const lastKey = Math.max(0, ...form.rows.map(({ key }) => Number(key)));
  const added = documents.map((document, index) => ({ ...document, key: String(lastKey + index + 1) }));
  return { ...form, rows: [...form.rows, ...added], pending: '' };
}

export const formOf = (saved?: DocumentPackage): PackageForm =>
  withDocuments({ name: saved?.name ?? '', rows: [], pending: '' }, saved?.documents ?? []);

/** The documents in the pending text, or why they cannot be added. */
export function readPending({ rows, pending }: PackageForm): {
  documents: PackageDocument[];
  error?: string;
} {
  const full = { documents: [], error: `A package holds up to ${LIMITS.documents} documents.` };
  if (pending.length > LIMITS.documents * LIMITS.fieldCharacters) return full;
  const documents = titlesFromText(pending).map((title) => ({ title, actType: usualActType(title) }));
  return rows.length + documents.length > LIMITS.documents ? full : { documents };
}

export function titleError(typed: string): string | undefined {
  const { value, error } = parseLine(typed);
  return value ? undefined : (error ?? 'Give this document a title.');
}

function nameError(name: string, others: DocumentPackage[]): string | undefined {
  if (!name) return 'Give the package a name.';
  const taken = others.some((other) => plainWords(other.name) === plainWords(name));
  return taken ? 'You already have a package with this name.' : parseLine(name).error;
}

function documentsError(documents: PackageDocument[]): string | undefined {
  if (documents.length === 0) return 'Add at least one document.';
  const errors = documents.map(({ title }) => titleError(title));
  const first = errors.findIndex(Boolean);
  return first < 0 ? undefined : `Document ${first + 1}: ${errors[first]}`;
}

/** The package to save, its pending text included, and whatever stands in the way. */
export function readForm(form: PackageForm, others: DocumentPackage[]) {
  const name = cleanLine(form.name);
  const pending = readPending(form);
  const documents = [...form.rows, ...pending.documents].map(({ title, actType }) => ({
    title: cleanLine(title),
    ...(actType && { actType }),
  }));
  return {
    content: { name, documents },
    errors: { name: nameError(name, others), documents: pending.error ?? documentsError(documents) },
  };
}
