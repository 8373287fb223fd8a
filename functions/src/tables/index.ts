import { closeTable } from './closeTable';
import { endGame } from './endGame';
import { openTable } from './openTable';
import { removeTable } from './removeTable';
import { setMainTable } from './setMainTable';
import { markTableBreaking, resumeTable } from './tableStatus';
import { updateTable } from './updateTable';

export const tableCommands = {
  openTable,
  updateTable,
  closeTable,
  endGame,
  removeTable,
  markTableBreaking,
  resumeTable,
  setMainTable,
};
