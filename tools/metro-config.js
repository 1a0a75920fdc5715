const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const ROOT = path.join(__dirname, '..');

/** An inlined import is looked up at each use, which would slow their inner loops. */
const HOT_PACKAGES = ['node_modules/@noble/hashes', 'node_modules/zod'];

const filesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(ROOT, folder, file));

/**
 * Metro's settings for the entry point in `project`. A module runs when it is first used, so a launch runs only
 * what its first screen needs. The imports of `eagerFiles` run with the file itself.
 */
function metroConfig(project, eagerFiles = []) {
  const blocked = [...eagerFiles, ...HOT_PACKAGES.flatMap(filesIn)];
  const blockList = Object.fromEntries(blocked.map((file) => [file, true]));

  const config = getDefaultConfig(project);
  // Expo would watch only the workspaces, and `src/` is in none.
  config.watchFolders = [ROOT];
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  });
  return config;
}

module.exports = { filesIn, metroConfig };
