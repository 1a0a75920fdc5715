import { settingChange, settingName } from '../../src/core/formats/wire/settings';
import { LIMITS } from '../../src/core/limits';
import { jsonBody } from '../http/bodies';
import type { Routes } from '../http/routes';
import { parse, Refusal } from '../refusal';
import type { Services } from '../services';

export function addSettingRoutes({ forOwner }: Routes, { store: { settings } }: Services): void {
  forOwner('get', '/settings', (_request, { notaryId }) => settings.all(notaryId));

  forOwner(
    'put',
    '/settings/:name',
    async ({ params, body }, { notaryId }) => {
      const name = parse(settingName, params.name);
      const { baseRevision, sealed } = parse(settingChange, body);
      const revision = baseRevision + 1;
      if (await settings.advance(notaryId, name, { revision, sealed })) return { revision };

      const stored = (await settings.all(notaryId))[name];
      const repeated = stored?.revision === revision && stored.sealed === sealed;
      if (repeated) return { revision };
      throw new Refusal('stale_revision', 'This was changed on another device.', {
        revision: stored?.revision ?? 0,
      });
    },
    { readBody: jsonBody(LIMITS.requestBytes) },
  );
}
