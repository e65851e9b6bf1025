import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { disk } from '../support/disk';

export default {
  ios: {
    // The library adds the scheme itself, and fails for a path that does not exist.
    async excludeFromBackupKey(urlPath: string) {
      const path = fileURLToPath(`file://${urlPath}`);
      statSync(path);
      disk.excludedFromBackup.push(path);
    },
  },
};
