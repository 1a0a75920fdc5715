import * as z from 'zod';

import { mergeDrafts } from './draft/merge';
import type { Edit, Versioned } from '../formats/item';
import type { ItemName } from '../formats/wire/items';
import { SETTING } from '../formats/wire/settings';
import { DRAFT } from '../model/draft';
import { BY_FIELDS } from '../model/items/field-parts';
import { SETTING_SHAPES } from '../model/items/setting-parts';
import { merged, type Shape } from '../model/items/versioned';
import type { Notice } from '../model/journal';
import { SETTING_SCHEMAS, type SettingName } from '../model/settings';
import { ACT_TYPES, DOCUMENT_KINDS, ID_METHODS, ID_TYPES, MODES, ROLES } from '../model/vocabulary';

export interface Merger {
  nextEdit(): Edit;
  randomId(): string;
}

export interface Merge {
  copy: Versioned;
  /** A new item of the same kind, with what could not be merged. */
  apart?: { id: string };
  notice?: Omit<Notice, 'id'>;
}

export const shapeOf = ({ kind, id }: ItemName): Shape =>
  (kind === SETTING && SETTING_SHAPES.get(id)) || BY_FIELDS;

const wordOf = (vocabulary: object) => z.enum(Object.keys(vocabulary));
const typed = z.object({});

/** As much of a draft as the editor must know to show it. */
const knownDraft = z.object({
  typed,
  actType: wordOf(ACT_TYPES),
  mode: wordOf(MODES).optional(),
  people: z.array(
    z.object({
      typed,
      role: wordOf(ROLES),
      idMethod: wordOf(ID_METHODS),
      idType: wordOf(ID_TYPES).optional(),
    }),
  ),
  documents: z.array(
    z.object({ typed, actType: wordOf(ACT_TYPES).optional(), kind: wordOf(DOCUMENT_KINDS).optional() }),
  ),
});

/** Settings and drafts are used as they are stored, so one that the app cannot read never replaces one that it can. */
export function isUsable({ kind, id }: ItemName, value: unknown): boolean {
  if (kind === DRAFT) return value === null || knownDraft.safeParse(value).success;
  return (
    kind !== SETTING ||
    !Object.hasOwn(SETTING_SCHEMAS, id) ||
    SETTING_SCHEMAS[id as SettingName].safeParse(value).success
  );
}

/** For two copies that each hold a save that the other lacks. In a clash, the first to sync stands. */
export function mergeItem(name: ItemName, theirs: Versioned, ours: Versioned, merger: Merger): Merge {
  if (name.kind === DRAFT) return mergeDrafts(theirs, ours, merger);

  let { copy, clashes } = merged(shapeOf(name), theirs, ours);
  if (!isUsable(name, copy.value)) {
    [copy, clashes] = [{ ...theirs, seen: copy.seen }, ['more than can be combined']];
  }
  if (clashes.length === 0) return { copy };

  const title = (name.kind === SETTING ? name.id : name.kind).split(/-|(?=[A-Z])/).join(' ');
  return {
    copy,
    notice: {
      title: `Check your ${title.toLowerCase()}`,
      message: `This phone and another device both changed ${clashes.join(', ')}. The other device’s version was kept. Make your change again if you still want it.`,
    },
  };
}
