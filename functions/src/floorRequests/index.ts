import { createFloorRequest } from './createFloorRequest';
import {
  acknowledgeFloorRequest,
  resolveFloorRequest,
  withdrawFloorRequest,
} from './requestResponses';

export const floorRequestCommands = {
  createFloorRequest,
  acknowledgeFloorRequest,
  resolveFloorRequest,
  withdrawFloorRequest,
};
