import { rm } from 'node:fs/promises';

import { buildServer } from './build-server';
import { fromRoot, runExpo } from './expo';
import { runCommand } from '../backend/run-command';

runCommand(async () => {
  await rm(fromRoot('dist'), { recursive: true, force: true });
  console.log('Building the server…');
  await buildServer(fromRoot('dist/server'));
  console.log('Building the viewer…');
  await runExpo('viewer', ['export', '--platform', 'web', '--output-dir', fromRoot('dist/viewer')]);
  console.log('Built dist/. Run it with “npm start”.');
});
