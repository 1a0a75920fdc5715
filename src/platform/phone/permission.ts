type Question = () => Promise<{ granted: boolean }>;

/**
 * Requests only what is lacking. On Android even a needless request can pause the app, which would draw the
 * cover over a signature under way, or offer precise location again.
 */
export const isPermitted = async (check: Question, request: Question): Promise<boolean> =>
  (await check()).granted || (await request()).granted;
