const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** For an entry point in a workspace. Expo would watch only the workspaces, and `src/` is in none. */
module.exports = (workspace) => ({
  ...getDefaultConfig(workspace),
  watchFolders: [path.join(__dirname, '..')],
});
