const { filesIn, metroConfig } = require('../tools/metro-config');

/** What leads to the list runs as it arrives: while the notary types, or while the password is stretched. */
const ON_THE_WAY_IN = [
  ...['account', 'formats', 'model', 'sync'].map((folder) => `src/core/${folder}`),
  'src/features/journal/list',
  'src/features/viewer',
];

module.exports = metroConfig(
  __dirname,
  ON_THE_WAY_IN.flatMap(filesIn).filter((file) => !file.endsWith('pages.tsx')),
);
