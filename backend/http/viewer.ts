import path from 'node:path';

import compression from 'compression';
import express, { type Router } from 'express';

/** Expo names the files in these after their content. */
const HASHED_FOLDERS = ['/_expo/static', '/assets'];

export function serveViewer(directory: string): Router {
  const viewer = express.Router().use(compression());
  for (const folder of HASHED_FOLDERS) {
    viewer.use(folder, express.static(path.join(directory, folder), { immutable: true, maxAge: '1y' }));
  }

  // The viewer's own router draws whatever other address a browser opens.
  return viewer.use(express.static(directory)).get('/*page', (request, response, next) => {
    if (request.accepts('json', 'html') !== 'html') return next();
    response.sendFile('index.html', { root: directory });
  });
}
