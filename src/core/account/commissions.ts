import { ExplainedError } from '../errors';
import {
  detailsOf,
  idFromDetails,
  keptCommission,
  type Closing,
  type HeldCommission,
  type KeptCommission,
} from '../model/commissions';
import { withChanges } from '../model/items/values';
import type { Journal } from '../model/journal';
import type { Settings } from '../model/settings';
import type { Template } from '../model/template';
import { templateFor } from '../rules/states';
import { differencesOf, sharedPartOf } from '../rules/template/stored';

/** What a form gives. */
export type EnteredCommission = Omit<KeptCommission, 'id' | 'closed'>;

type Saved = KeptCommission & { template: Template; fromEntries?: boolean };

function storedTemplates(
  all: Saved[],
  leading: Saved,
  before?: Settings['templates'],
): Pick<Settings, 'template' | 'templates'> {
  const shared = sharedPartOf(leading.template);
  const templates = all
    .filter(({ fromEntries }) => !fromEntries)
    .map(({ state, template }) => [
      state,
      differencesOf(template, state, state === leading.state ? shared : []),
    ]);
  return { template: shared, templates: { ...before, ...Object.fromEntries(templates) } };
}

/** The profile stays in its state for as long as a commission is open there. */
const changeCommissions = (journal: Journal, change: (held: HeldCommission[]) => Saved[]) =>
  journal.changeSettings(({ held, profile, templates }) => {
    const all = change(held);
    const kept = all.filter(({ fromEntries }) => !fromEntries);
    const open = kept.filter(
      (one) => !one.closed && one === kept.findLast(({ state }) => state === one.state),
    );
    const leading = open.find(({ state }) => state === profile?.commission.state) ?? open[0] ?? kept.at(-1);
    if (!leading) throw new ExplainedError('This is your only commission. Add another one first.');
    const stored = (list: Saved[]) => list.map((one) => keptCommission.parse(one));
    return {
      ...storedTemplates(all, leading, templates),
      commissions: stored(kept),
      earlierCommissions: stored(all.filter(({ fromEntries }) => fromEntries)),
      profile: { mileageRates: {}, ...profile, commission: detailsOf(leading) },
    };
  });

function refuseTwin(held: HeldCommission[], entered: EnteredCommission, besides?: string): void {
  const isTwin = (one: HeldCommission) =>
    !one.fromEntries && one.id !== besides && idFromDetails(one) === idFromDetails(entered);
  if (held.some(isTwin))
    throw new ExplainedError('You already have a commission with this number and expiration date.');
}

/** A renewal keeps its state's template. A new state starts from its preset, with the notary's own fields. */
export const addCommission = (journal: Journal, entered: EnteredCommission): Promise<void> =>
  changeCommissions(journal, (held) => {
    refuseTwin(held, entered);
    const kept = held.filter(({ fromEntries }) => !fromEntries);
    let id = idFromDetails(entered);
    // One that had these details before it was corrected.
    while (kept.some((one) => one.id === id)) id += '-2';
    const template =
      kept.find(({ state }) => state === entered.state)?.template ??
      templateFor(entered.state, kept.find(({ leads }) => leads)?.template);
    return [...held.filter((one) => one.id !== id), { ...entered, id, template }];
  });

/** Saves what differs from the details that a form `opened` with. Its entries stay under it. */
export const correctCommission = (
  journal: Journal,
  id: string,
  edited: EnteredCommission,
  opened: Partial<EnteredCommission> = {},
): Promise<void> =>
  changeCommissions(journal, (held) => {
    refuseTwin(held, edited, id);
    return held.map((one) => (one.id === id ? (withChanges(one, opened, edited) as Saved) : one));
  });

/** With no closing, it is open again. */
export const closeCommission = (journal: Journal, id: string, closed?: Closing): Promise<void> =>
  changeCommissions(journal, (held) => held.map((one) => (one.id === id ? { ...one, closed } : one)));

/** For one entered by mistake. Should an entry name it after all, it comes back as an earlier one. */
export const removeCommission = (journal: Journal, id: string): Promise<void> =>
  changeCommissions(journal, (held) => held.filter((one) => one.id !== id));

export const saveTemplate = (
  journal: Journal,
  state: string,
  edit: (template: Template) => Template,
): Promise<void> =>
  journal.changeSettings(({ held, templates }) => {
    const all = held.map((one) => (one.state === state ? { ...one, template: edit(one.template) } : one));
    const leading = all.find(({ leads }) => leads);
    return leading ? storedTemplates(all, leading, templates) : {};
  });
