import compression from 'compression';
import express, { type Router } from 'express';
import path from 'node:path';

const PAGES = ['/', '/entry/:id', '/verify', '/archive', '/check'];

/** Expo names the files in these after their content. */
const HASHED_FOLDERS = ['/_expo/static', '/assets'];

export function serveViewer(directory: string): Router {
  const viewer = express.Router().use(compression());
  viewer.get(PAGES, (_request, response) => response.sendFile('index.html', { root: directory }));
  for (const folder of HASHED_FOLDERS) {
    viewer.use(folder, express.static(path.join(directory, folder), { immutable: true, maxAge: '1y' }));
  }
  return viewer.use(express.static(directory));
}
