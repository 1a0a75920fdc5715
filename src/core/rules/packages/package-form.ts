import type { PackageDocument } from './completion';
import { offersFromText, tickedDocuments, type Offer } from './offers';
import { LIMITS } from '../../limits';
import type { DocumentPackage } from '../../model/settings';
import { ACT_TYPES } from '../../model/vocabulary';
import type { Parsed } from '../typing/parsed';
import { plainWords } from '../typing/plain-words';
import { cleanLine, parseLine } from '../typing/text';

const { acknowledgment, jurat, oath, affirmation, copy_cert, other } = ACT_TYPES;

/** Packages sync to 1.0 phones too, which can read no other act. */
export const PACKAGE_ACT_TYPES = { acknowledgment, jurat, oath, affirmation, copy_cert, other };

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
  /** What the pending text offers, with the notary's ticks. */
  offers?: Parsed<Offer[]>;
}

export function withPending(form: PackageForm, pending: string): PackageForm {
  const offers = offersFromText(
    pending,
    form.rows.map(({ title }) => title),
    form.offers?.value,
  );
  return { ...form, pending, offers };
}

export function withDocuments(form: PackageForm, documents: PackageDocument[]): PackageForm {
  const lastKey = Math.max(0, ...form.rows.map(({ key }) => Number(key)));
  const added = documents.map((document, index) => ({ ...document, key: String(lastKey + index + 1) }));
  return { ...form, rows: [...form.rows, ...added], pending: '', offers: undefined };
}

export const formOf = (saved?: DocumentPackage): PackageForm =>
  withDocuments({ name: saved?.name ?? '', rows: [], pending: '' }, saved?.documents ?? []);

/** The ticked documents of the pending text, or why they cannot be added. */
export function readPending({ rows, offers }: PackageForm): { documents: PackageDocument[]; error?: string } {
  const documents = tickedDocuments(offers?.value ?? []);
  return rows.length + documents.length > LIMITS.documents
    ? { documents: [], error: `A package holds up to ${LIMITS.documents} documents.` }
    : { documents, error: offers?.error };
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
