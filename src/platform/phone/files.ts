import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../../core/ports/output';
import { withTemporaryFile } from './temporary-files';

export const phoneFiles: FileSharer = {
  share: (file) => withTemporaryFile(file, (uri) => shareAsync(uri, { mimeType: file.mimeType })),
};
