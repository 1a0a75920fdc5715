import { useState } from 'react';

import { DeliverSheet } from '@/components/tasks/DeliverSheet';
import { toUtf8 } from '@/core/bytes';
import { SERVER_KEY_FILE } from '@/core/output/verify/trusted-input';
import type { OutgoingFile } from '@/core/ports/output';
import { ListRow } from '@/design';
import { useSource } from '@/providers/journal';

export function ServerKeyRow() {
  const source = useSource();
  const [saving, setSaving] = useState(false);
  const make = (): OutgoingFile => ({
    name: SERVER_KEY_FILE,
    mimeType: 'application/json',
    produce: async (write) => write(toUtf8(JSON.stringify(await source.serverKeys(), null, 2))),
  });
  return (
    <>
      <ListRow
        icon="key-outline"
        label="Save the server key"
        detail="It verifies your archives even if Sealbook is gone."
        onPress={() => setSaving(true)}
      />
      {saving && (
        <DeliverSheet
          title="Save the server key"
          message="It is public, and opens nothing. Keep it apart from your archives, so that nobody can replace both."
          make={make}
          onClose={() => setSaving(false)}
        />
      )}
    </>
  );
}
