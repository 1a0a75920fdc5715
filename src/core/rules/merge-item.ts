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

/** The app cannot work without its settings, so one that it cannot read never replaces one that it can. */
export const isUsable = ({ kind, id }: ItemName, value: unknown): boolean =>
  kind !== SETTING ||
  !Object.hasOwn(SETTING_SCHEMAS, id) ||
  SETTING_SCHEMAS[id as SettingName].safeParse(value).success;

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
