import { renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner, Hideable, Text, TextField } from '.';

const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.splice(0).map(([message]) => message);

const Form = ({ hidden = false, error = undefined, status = 'Connecting' }) => (
  <Hideable hidden={hidden}>
    <Banner message="Some advice" />
    <TextField label="Fee" error={error} />
    <Text role="status">{status}…</Text>
  </Hideable>
);

test('an error and a status are each spoken once, and advice is not', async () => {
  await renderAsync(<Form />);
  expect(spoken()).toEqual(['Connecting…']);
  await screen.rerenderAsync(<Form error="Too high." />);
  expect(spoken()).toEqual(['Fee: Too high.']);
});

test('what happens behind the lock or signer mode is spoken only afterwards', async () => {
  await renderAsync(<Form hidden status="Ada Specimen signed" />);
  expect(spoken()).toEqual([]);
  await screen.rerenderAsync(<Form status="Ada Specimen signed" />);
  expect(spoken()).toEqual(['Ada Specimen signed…']);
});
