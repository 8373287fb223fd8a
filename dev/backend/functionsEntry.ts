import { createDevDependencies } from './devDependencies';
import { createFunctions } from '../../functions/src/createFunctions';

// The emulator never fires a schedule, so `npm run dev` runs the jobs itself.
export const { executeCommand, executeQuery } = createFunctions(createDevDependencies());
