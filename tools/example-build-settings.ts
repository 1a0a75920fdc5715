/** For builds that are only inspected. The names and numbers are ones reserved for examples. */
export const EXAMPLE_BUILD_SETTINGS = {
  SEALBOOK_API_URL: 'https://sealbook.example',
  SEALBOOK_VIEWER_URL: 'https://sealbook.example',
  SEALBOOK_SUPPORT_PHONE: '(202) 555-0142',
  SEALBOOK_SUPPORT_TEXT: '(202) 555-0143',
  SEALBOOK_SUPPORT_EMAIL: 'support@sealbook.example',
};
