// Only the Swift and Kotlin halves are replaced, so each library's own JavaScript runs above them.

const resolving = (answer = undefined) => jest.fn(async () => answer);

export const native = {
  ExpoClipboard: { setStringAsync: resolving(true) },
  ExpoDocumentPicker: { getDocumentAsync: resolving({ canceled: true, assets: null }) },
  ExpoKeepAwake: { activate: resolving(), deactivate: resolving() },
  ExpoMailComposer: { isAvailableAsync: resolving(true), composeAsync: resolving({ status: 'sent' }) },
  ExpoPrint: { print: resolving(), printToFileAsync: resolving() },
  ExpoSharing: { isAvailableAsync: resolving(true), shareAsync: resolving() },
  ExpoSMS: { sendSMSAsync: resolving({ result: 'sent' }) },
  ExpoCamera: {
    isModernBarcodeScannerAvailable: true,
    getCameraPermissionsAsync: resolving({ granted: true }),
    launchScanner: resolving(),
    dismissScanner: resolving(),
    addListener: jest.fn(() => ({ remove() {} })),
  },
};
Object.assign(globalThis.expo.modules, native);
// jest-expo would prefer the library's own, which records nothing.
Object.assign(jest.requireActual('expo-clipboard/mocks/ExpoClipboard'), native.ExpoClipboard);

/** As a native exception reaches JavaScript. */
export const coded = (code) => Object.assign(new Error(code), { code });

export const isKeptAwake = () =>
  native.ExpoKeepAwake.activate.mock.calls.length > native.ExpoKeepAwake.deactivate.mock.calls.length;
