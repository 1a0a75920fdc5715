import { useMutation } from '@tanstack/react-query';

import { toUtf8 } from '@/core/bytes';
import { SERVER_KEY_FILE } from '@/core/output/verify/trusted-input';
import { Icon, ListRow } from '@/design';
import { useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

export function ServerKeyRow() {
  const source = useSource();
  const { files } = useServices();
  const showFailure = useShowFailure();
  const save = useMutation({
    mutationFn: () =>
      files.share({
        name: SERVER_KEY_FILE,
        mimeType: 'application/json',
        produce: async (write) => write(toUtf8(JSON.stringify(await source.serverKeys(), null, 2))),
      }),
    onError: showFailure,
  });
  return (
    <ListRow
      icon="key-outline"
      label="Save the server key"
      detail="It verifies your archives even if Sealbook is gone. It is public, and opens nothing."
      trailing={<Icon name="download-outline" ink="accent" />}
      disabled={save.isPending}
      onPress={() => save.mutate()}
    />
  );
}
