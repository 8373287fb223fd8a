import { DomainError } from '../errors/DomainError';
import type { Floor } from '../floor/types';
import { checkSameGame, checkTableOpen } from '../tables/rules';
import type { Table } from '../tables/types';

import type { TransferRequest } from './types';

/** The oldest first. */
export function getTransferRequests(floor: Pick<Floor, 'transferRequests'>): TransferRequest[] {
  return [...floor.transferRequests.values()].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
}

/** Checks that a player at `fromTable` may ask for `toTable`. */
export function checkTransferTarget(fromTable: Table, toTable: Table): DomainError | null {
  if (fromTable.id === toTable.id) {
    return new DomainError('transferToOwnTable', `toTableId ${toTable.id} is the guest's table`, {
      label: toTable.label,
    });
  }
  return checkTableOpen(toTable) ?? checkSameGame(fromTable, toTable);
}
