import { closeTable } from './closeTable';
import { openTable } from './openTable';
import { removeTable } from './removeTable';
import { updateTable } from './updateTable';

export const tableCommands = { openTable, updateTable, closeTable, removeTable };

export const tableQueries = {};

export const tableJobs = {};
