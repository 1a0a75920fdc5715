import { Linking, Platform } from 'react-native';

import { handoff } from '../handoff';
import { coded, native } from './native-sides';

const NUMBER = '+1 (202) 555-0142';
const { ExpoSMS, ExpoMailComposer, ExpoClipboard } = native;

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue(true);
});

describe('a call', () => {
  test('dials the digits', async () => {
    expect(await handoff.call(NUMBER)).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550142');
  });

  test.each([
    ['that is canceled is no fault of the device', true],
    ['is not available without a dialer', false],
  ])('%s', async (_, canCall) => {
    Linking.openURL.mockRejectedValueOnce(coded('EUNSPECIFIED'));
    Linking.canOpenURL.mockResolvedValueOnce(canCall);
    expect(await handoff.call(NUMBER)).toBe(canCall);
  });
});

describe('a text', () => {
  test.each(['sent', 'cancelled', 'unknown'])('that ends as %s did open', async (result) => {
    ExpoSMS.sendSMSAsync.mockResolvedValueOnce({ result });
    expect(await handoff.text(NUMBER)).toBe(true);
    expect(ExpoSMS.sendSMSAsync).toHaveBeenCalledWith(['+12025550142'], '', {});
  });

  test.each([
    ['ERR_S_MS_UNAVAILABLE', false],
    ['ERR_MISSING_S_MS_APP', false],
    ['ERR_S_MS_PENDING', true],
  ])('after %s, whether it can be sent is %s', async (code, available) => {
    ExpoSMS.sendSMSAsync.mockRejectedValueOnce(coded(code));
    expect(await handoff.text(NUMBER)).toBe(available);
  });
});

describe('a mail', () => {
  const mail = () => handoff.mail('help@example.com', 'Fees & miles');

  test('that is canceled, or tapped twice, opens no second app', async () => {
    ExpoMailComposer.composeAsync
      .mockResolvedValueOnce({ status: 'cancelled' })
      .mockRejectedValueOnce(coded('ERR_OPERATION_IN_PROGRESS'));
    expect(await Promise.all([mail(), mail()])).toEqual([true, true]);
    expect(ExpoMailComposer.composeAsync).toHaveBeenCalledWith({
      recipients: ['help@example.com'],
      subject: 'Fees & miles',
    });
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('goes by a link without the composer, and is not available without any mail app', async () => {
    ExpoMailComposer.isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(false);
    expect(await mail()).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com?subject=Fees%20%26%20miles');
    Linking.openURL.mockRejectedValueOnce(coded('EUNSPECIFIED'));
    expect(await mail()).toBe(false);
  });
});

test('directions carry the whole address, whatever signs it has', async () => {
  expect(await handoff.directions('5 Oak St #2 & Main')).toBe(true);
  const start = { ios: 'https://maps.apple.com/?daddr=', android: 'geo:0,0?q=' }[Platform.OS];
  expect(Linking.openURL).toHaveBeenCalledWith(`${start}5%20Oak%20St%20%232%20%26%20Main`);
});

test('clearing the clipboard never fails', async () => {
  ExpoClipboard.setStringAsync.mockRejectedValueOnce(coded('ERR_CLIPBOARD_UNAVAILABLE'));
  await handoff.clearClipboard();
  expect(ExpoClipboard.setStringAsync).toHaveBeenCalledWith('', {});
});
