/**
 * Names exactly what this version writes as an archive's pages, spreadsheet and README. It is a hash of what it
 * writes for a sample, and page-layout.test.ts gives the new one after any change.
 */
export const PAGE_LAYOUT = 'd97681e019d7d932';
