import type { VenueCommand } from '../pipeline/definitions';

import { createTableActivity } from './tableActivity';
import { startTable } from './tableWrites';

export const openTable: VenueCommand<'openTable'> = {
  permission: 'operateFloor',
  async execute(context, input) {
    const table = await startTable(context, input);
    const { game, stakesLabel, maxSeats } = table;
    return {
      result: { tableId: table.id },
      activity: createTableActivity('tableOpened', table, { game, stakesLabel, maxSeats }),
    };
  },
};
