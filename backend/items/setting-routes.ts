import { staleRevision, unlessRefused } from './routes';
import { SETTING, settingChange, settingName } from '../../src/core/formats/wire/settings';
import { LIMITS } from '../../src/core/limits';
import { jsonBody } from '../http/bodies';
import type { Routes } from '../http/routes';
import { parse } from '../refusal';
import type { Services } from '../services';

/** The three items that a phone on release 1.0 knows, as it asks for them. */
export function addSettingRoutes({ forOwner }: Routes, { store: { items } }: Services): void {
  async function find(notaryId: string, id: string) {
    const page = await items.read(notaryId, { kind: SETTING, id, after: 0 }, LIMITS.requestBytes);
    const [stored] = unlessRefused(page).items;
    return stored && { revision: stored.revision, sealed: stored.sealed };
  }

  forOwner(
    'get',
    '/settings',
    async (_request, { notaryId }) =>
      Object.fromEntries(
        await Promise.all(settingName.options.map(async (name) => [name, await find(notaryId, name)])),
      ),
    { bulky: true },
  );

  forOwner(
    'put',
    '/settings/:name',
    async ({ params, body }, { notaryId }) => {
      const id = parse(settingName, params.name);
      const change = parse(settingChange, body);
      const revision = change.baseRevision + 1;
      const outcome = await items.write(notaryId, [{ kind: SETTING, id, ...change, attachments: [] }]);
      if (outcome !== 'stale') return { revision };

      const stored = await find(notaryId, id);
      const repeated = stored?.revision === revision && stored.sealed === change.sealed;
      if (repeated) return { revision };
      throw staleRevision({ revision: stored?.revision ?? 0 });
    },
    { readBody: jsonBody(LIMITS.requestBytes) },
  );
}
