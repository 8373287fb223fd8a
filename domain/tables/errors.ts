import type { ErrorMessages } from '../errors/types';
import { formatCount } from '../text/format';

export const tableErrorMessages = {
  tableNotFound: 'That table was removed. Pick another from the floor.',
  tableClosed: ({ label }) => `${label} is closed. Reopen it or pick another table.`,
  tableNotClosed: ({ label }) => `${label} is open. Close it first.`,
  tableNotEmpty: ({ label, seatedCount }) =>
    `${label} still has ${formatCount(Number(seatedCount), 'player')}. Move or unseat everyone before closing it.`,
  tablePlayersChanged: ({ label }) =>
    `Someone just sat down at ${label}. Check the table and try again.`,
  tableLabelInUse: ({ label }) => `${label} is already open. Choose another label.`,
  tableLabelOnClosedTable: ({ label }) =>
    `A closed table is already called ${label}. Choose another label, or remove that table.`,
  tableLimitReached: ({ limit }) =>
    `A venue can have up to ${limit} tables. Reopen or remove a closed one.`,
  tableGameMismatch: ({ label, game }) => `${label} isn’t playing ${game}. Pick a table that is.`,
  mainTableCycle: ({ label, mainLabel }) =>
    `Players from ${mainLabel} already end up at ${label}. Pick another main table.`,
  maxSeatsTooLow: ({ seatNo }) =>
    `Seat ${seatNo} is in use. Move that player to a lower seat first.`,
} satisfies ErrorMessages;
