import { startTable } from './tableWrites';
import type { VenueCommand } from '../pipeline/definitions';

export const openTable: VenueCommand<'openTable'> = {
  permission: 'operateFloor',
  async execute(context, input) {
    const { id, label, game, stakesLabel, maxSeats } = await startTable(context, input);
    return {
      result: { tableId: id },
      activity: {
        action: 'tableOpened',
        targetId: id,
        tableIds: [id],
        details: { tableLabel: label, game, stakesLabel, maxSeats },
      },
    };
  },
};
