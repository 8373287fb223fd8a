import { createFunctions } from '../../functions/src/createFunctions';

import { createDevDependencies } from './devDependencies';

// The emulator never fires a schedule, so `npm run dev` runs the jobs itself.
export const { executeCommand, executeQuery } = createFunctions(createDevDependencies());
