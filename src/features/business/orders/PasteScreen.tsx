import { useState } from 'react';
import { Platform } from 'react-native';

import { useFormExit } from '@/components/fields/useFormExit';
import { useClients } from '@/components/jobs/useClients';
import { readOrder, type Order } from '@/core/rules/orders/read-order';
import { Button, Screen, TextField } from '@/design';
import { goBack } from '@/navigation/go-back';
import { openEditor } from '@/navigation/open-editor';
import { useServices } from '@/providers/services';

import { OrderSheet } from './OrderSheet';

export function PasteScreen() {
  const { clock } = useServices();
  const clients = useClients();
  const [text, setText] = useState('');
  const [read, setRead] = useState<{ order?: Order; error?: string }>({});
  const [draftId, setDraftId] = useState<string>();
  useFormExit({
    changed: !!text.trim(),
    saved: !!draftId,
    onward: () => draftId && openEditor(draftId, 'replace'),
  });

  function review() {
    const { value: order, error = 'Paste the confirmation here first.' } = readOrder(
      text,
      clock,
      clients?.all.map(({ name }) => name),
    );
    setRead(order ? { order } : { error });
  }

  return (
    <Screen title="Paste an order" onBack={goBack} footer={<Button label="Review" onPress={review} />}>
      <TextField
        autoFocus
        multiline
        // Only a phone's field grows with its text.
        numberOfLines={Platform.select({ web: 18 })}
        label="Confirmation"
        placeholder="Paste the whole email or text"
        hint="It is read on this phone. You check everything before it becomes a draft."
        value={text}
        error={read.error}
        onChangeText={(typed) => {
          setText(typed);
          setRead({});
        }}
      />
      {read.order && <OrderSheet order={read.order} onMade={setDraftId} onClose={() => setRead({})} />}
    </Screen>
  );
}
