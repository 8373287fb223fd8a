import { getEmptySeatNumbers } from '@floorcall/domain/floor/selectors';
import type { Floor } from '@floorcall/domain/floor/types';
import fc from 'fast-check';

import { ROOM_GAMES, type LargeRoom } from '../../dev/scenarios/largeRoom';

/** The random numbers that decide one command. */
export const choicesArbitrary = fc.noBias(
  fc.array(fc.nat({ max: 1_000_000 }), { minLength: 10, maxLength: 10 }),
);

/** Picks arguments that fit `floor` four times in five, and arbitrary ones otherwise. */
function createPickers(room: LargeRoom, floor: Floor, choices: number[]) {
  const remainingChoices = [...choices];
  const pickItem = <Item>(items: readonly Item[]) =>
    items[(remainingChoices.pop() ?? 0) % items.length];
  const isArbitrary = pickItem([true, false, false, false, false]);
  const pickFitting = <Item>(items: Item[], isFitting: (item: Item) => boolean) =>
    (isArbitrary ? undefined : pickItem(items.filter(isFitting))) ?? pickItem(items);
  const isSeated = (guestId: string) => Boolean(floor.guests.get(guestId)?.seat);
  const getEmptySeats = (tableId: string) =>
    floor.tables.has(tableId) ? getEmptySeatNumbers(floor, floor.tables.get(tableId)) : [];

  return {
    pickItem,
    pickId: (documents: ReadonlyMap<string, unknown>) =>
      pickItem([...documents.keys()]) ?? 'missing',
    pickGuest: () => pickItem(room.guestIds),
    pickSeatedGuest: () => pickFitting(room.guestIds, isSeated),
    pickUnseatedGuest: () => pickFitting(room.guestIds, (guestId) => !isSeated(guestId)),
    pickTable: () => pickItem(room.tableIds),
    pickClosedTable: () =>
      pickFitting(room.tableIds, (id) => floor.tables.get(id)?.status === 'closed'),
    pickDealer: () => pickItem(room.dealers),
    pickSeat() {
      const tableId = pickFitting(room.tableIds, (id) => getEmptySeats(id).length > 0);
      const emptySeatNumbers = getEmptySeats(tableId);
      return {
        tableId,
        seatNo: pickFitting([1, 2, 3, 4, 5, 6, 7, 8, 9], (seatNo) =>
          emptySeatNumbers.includes(seatNo),
        ),
      };
    },
  };
}

type Pickers = ReturnType<typeof createPickers>;

interface CommandKind {
  weight: number;
  /** A successful repetition of this command changes nothing and writes no audit entry. */
  isRepeatable?: boolean;
  isSentByDealer?: boolean;
  getInput?: (pickers: Pickers, floor: Floor) => object;
}

const COMMAND_KINDS: Record<string, CommandKind> = {
  seatGuest: {
    weight: 22,
    getInput: (pickers) => ({ guestId: pickers.pickUnseatedGuest(), ...pickers.pickSeat() }),
  },
  moveGuest: {
    weight: 10,
    isRepeatable: true,
    getInput: (pickers) => ({ guestId: pickers.pickSeatedGuest(), ...pickers.pickSeat() }),
  },
  unseatGuest: { weight: 9, getInput: (pickers) => ({ guestId: pickers.pickSeatedGuest() }) },
  restoreSeat: { weight: 2, getInput: (pickers) => ({ guestId: pickers.pickUnseatedGuest() }) },
  startGuestBreak: {
    weight: 3,
    isRepeatable: true,
    getInput: (pickers) => ({ guestId: pickers.pickSeatedGuest() }),
  },
  endGuestBreak: {
    weight: 2,
    isRepeatable: true,
    getInput: (pickers) => ({ guestId: pickers.pickSeatedGuest() }),
  },
  checkInGuest: {
    weight: 4,
    isRepeatable: true,
    getInput: (pickers) => ({ guestId: pickers.pickUnseatedGuest() }),
  },
  checkOutGuest: {
    weight: 6,
    isRepeatable: true,
    getInput: (pickers) => ({ guestId: pickers.pickGuest() }),
  },
  addWaitlistEntries: {
    weight: 8,
    getInput: (pickers) => ({
      guestId: pickers.pickUnseatedGuest(),
      waitlistKeys: [pickers.pickItem(ROOM_GAMES)],
      isCallIn: pickers.pickItem([true, false, false]),
    }),
  },
  callWaitlistEntry: {
    weight: 3,
    isRepeatable: true,
    getInput: (pickers, floor) => ({ entryId: pickers.pickId(floor.entries) }),
  },
  removeWaitlistEntry: {
    weight: 3,
    isRepeatable: true,
    getInput: (pickers, floor) => ({ entryId: pickers.pickId(floor.entries) }),
  },
  reorderWaitlistEntry: {
    weight: 1,
    isRepeatable: true,
    getInput: (pickers, floor) => ({
      entryId: pickers.pickId(floor.entries),
      previousEntryId: null,
    }),
  },
  assignDealer: {
    weight: 5,
    isRepeatable: true,
    getInput: (pickers) => ({
      tableId: pickers.pickTable(),
      dealerUserId: pickers.pickDealer().userId,
      isReassignmentConfirmed: true,
    }),
  },
  startShift: { weight: 2, isRepeatable: true, isSentByDealer: true },
  endShift: { weight: 1, isRepeatable: true, isSentByDealer: true },
  createFloorRequest: {
    weight: 3,
    isRepeatable: true,
    isSentByDealer: true,
    getInput: (pickers) => ({ type: pickers.pickItem(['callFloor', 'chips']) }),
  },
  resolveFloorRequest: {
    weight: 3,
    isRepeatable: true,
    getInput: (pickers, floor) => ({ requestId: pickers.pickId(floor.floorRequests) }),
  },
  closeTable: { weight: 2, getInput: (pickers) => ({ tableId: pickers.pickTable() }) },
  endGame: {
    weight: 1,
    getInput: (pickers, floor) => {
      const tableId = pickers.pickTable();
      const seats = [...floor.seats.values()].filter((seat) => seat.tableId === tableId);
      return {
        tableId,
        guestIds: seats.map((seat) => seat.guestId),
        shouldCheckOut: pickers.pickItem([true, false]),
      };
    },
  },
  createTransferRequest: {
    weight: 2,
    isRepeatable: true,
    getInput: (pickers) => ({ guestId: pickers.pickSeatedGuest() }),
  },
  openTable: {
    weight: 1,
    getInput: (pickers, floor) => ({
      label: floor.tables.get(pickers.pickClosedTable())?.label,
      maxSeats: 4,
      ...pickers.pickItem(ROOM_GAMES),
    }),
  },
  updateTable: {
    weight: 1,
    isRepeatable: true,
    getInput: (pickers) => ({
      tableId: pickers.pickTable(),
      ...pickers.pickItem([{ maxSeats: 2 }, { maxSeats: 9 }, ...ROOM_GAMES]),
    }),
  },
};

const WEIGHTED_NAMES = Object.entries(COMMAND_KINDS).flatMap(([name, { weight }]) =>
  Array(weight).fill(name),
);

/** A floor command, and the dealer who sends it if it is not a supervisor's. */
export function buildRandomCommand(room: LargeRoom, floor: Floor, choices: number[]) {
  const pickers = createPickers(room, floor, choices);
  const commandName: string = pickers.pickItem(WEIGHTED_NAMES);
  const { getInput, isRepeatable = false, isSentByDealer } = COMMAND_KINDS[commandName];
  return {
    commandName,
    input: { venueId: room.venueId, ...getInput?.(pickers, floor) },
    dealer: isSentByDealer ? pickers.pickDealer() : undefined,
    isRepeatable,
  };
}
