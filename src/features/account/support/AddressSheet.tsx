import { Button, Card, Sheet, Text, useToast } from '@/design';
import { usePhone } from '@/providers/services';

interface AddressSheetProps {
  title: string;
  message: string;
  address: string;
  onClose(): void;
}

/** An address or number to use on another device. */
export function AddressSheet({ title, message, address, onClose }: AddressSheetProps) {
  const { handoff } = usePhone();
  const toast = useToast();
  const copy = () =>
    handoff.copy(address).then(
      () => toast('Copied'),
      () => toast('It couldn’t be copied.', { failed: true }),
    );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Copy" icon="copy-outline" onPress={copy} />}
    >
      <Text ink="secondary">{message}</Text>
      <Card>
        <Text variant="title" centered selectable>
          {address}
        </Text>
      </Card>
    </Sheet>
  );
}
