import { useState } from 'react';

import { TaskProgress } from '@/components/tasks/TaskProgress';
import { useLongTask } from '@/components/tasks/useLongTask';
import { explain } from '@/core/errors';
import { openVerified } from '@/core/output/archive/open-verified';
import { parseReceiptCode, parseServerKeys, SERVER_KEY_FILE_BYTES } from '@/core/output/verify/trusted-input';
import { Fault } from '@/core/output/verify/verify-ledger';
import { createApi } from '@/core/sync/api/api';
import { fetchServerKeys } from '@/core/sync/api/journal-requests';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  LayerHost,
  ListGroup,
  ListRow,
  Screen,
  Section,
  TextField,
} from '@/design';
import { useServices } from '@/providers/services';

import { chooseFile } from './choose-file';
import { VerifiedJournal } from './VerifiedJournal';

/** The viewer's page for anyone who is handed an archive. It asks the server only for its public keys. */
export function VerifyArchiveScreen({ onBack }: { onBack(): void }) {
  const { cryptography, transport } = useServices();
  const [keyFile, setKeyFile] = useState<File>();
  const [typedCode, setTypedCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [fileName, setFileName] = useState('');

  const code = parseReceiptCode(typedCode);

  const check = useLongTask(async (report, file: File) => {
    const keys = keyFile
      ? parseServerKeys(await keyFile.slice(0, SERVER_KEY_FILE_BYTES).text())
      : await fetchServerKeys(createApi(transport));
    const read = async (offset: number, length: number) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    return openVerified(
      { size: file.size, read },
      { keys, receiptCode: code.value },
      { cryptography, report },
    );
  });
  if (check.result) {
    return <VerifiedJournal fileName={fileName} {...check.result} onBack={check.cancel} />;
  }

  function chooseArchive() {
    if (code.error) return setCodeError(code.error);
    chooseFile('.zip', (file) => {
      setFileName(file.name);
      check.start(file);
    });
  }

  const { error } = check;
  return (
    <LayerHost>
      <Screen narrow title="Verify an archive" onBack={onBack}>
        <EmptyState
          icon="shield-checkmark-outline"
          title="Is this journal unchanged?"
          message="Choose the ZIP file that a notary exported from Sealbook. It is read in this tab, and nothing is uploaded."
        />
        {error instanceof Fault ? (
          <Banner tone="danger" title={`Not verified: ${fileName}`} message={error.message} />
        ) : (
          error && <Banner tone="warning" title="The check didn’t finish" message={explain(error)} />
        )}
        {check.running ? (
          <TaskProgress progress={check.progress} onCancel={check.cancel} />
        ) : (
          <>
            <Button label="Choose an archive" icon="folder-open-outline" onPress={chooseArchive} />
            <Section title="Optional, before you choose">
              <Card>
                <TextField
                  label="Receipt code"
                  hint="From the title page of a printed journal. It shows that the archive was not cut short before that printout."
                  autoCapitalize="none"
                  autoCorrect={false}
                  value={typedCode}
                  error={codeError}
                  onChangeText={(typed) => {
                    setTypedCode(typed);
                    setCodeError(undefined);
                  }}
                />
              </Card>
              <ListGroup>
                {keyFile ? (
                  <ListRow
                    icon="key-outline"
                    label={keyFile.name}
                    detail="Trust it only if it did not come with the archive."
                    trailing={
                      <IconButton
                        label="Remove the key file"
                        icon="close"
                        onPress={() => setKeyFile(undefined)}
                      />
                    }
                  />
                ) : (
                  <ListRow
                    icon="key-outline"
                    label="Use a saved server key"
                    detail="Without one, the keys that this server publishes are used."
                    onPress={() => chooseFile('.json', setKeyFile)}
                  />
                )}
              </ListGroup>
            </Section>
          </>
        )}
      </Screen>
    </LayerHost>
  );
}
