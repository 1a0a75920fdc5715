import { shareAsync } from 'expo-sharing';

import { withTemporaryFile } from './temporary-files';
import type { FileSharer } from '../../core/ports/output';

export const phoneFiles: FileSharer = {
  share: (file) => withTemporaryFile(file, (uri) => shareAsync(uri, { mimeType: file.mimeType })),
};
