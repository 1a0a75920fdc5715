import { runCommand } from '../backend/run-command';
import { chromiumPath } from '../tools/chromium';
import { scratchDatabase } from './server/database';

// Says in one line what the tests lack, before hundreds of them fail for it.
runCommand(async () => {
  chromiumPath();
  await (await scratchDatabase()).drop();
});
