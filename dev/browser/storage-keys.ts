/** What the browser's phone keeps in localStorage. A test fills these in before the page loads. */
export const STORAGE_KEYS = {
  launch: 'dev.launch',
  switches: 'dev.switches',
  databaseFile: 'dev.database-file',
  secret: (name: string) => `dev.secret.${name}`,
};

export interface Launch {
  apiUrl: string;
  viewerUrl: string;
  showsPanel: boolean;
}
