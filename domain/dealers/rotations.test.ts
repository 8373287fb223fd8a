import type { Table } from '../tables/types';

import { getDealerRoster, sortByAvailability } from './roster';
import {
  checkRotationAdvance,
  checkRotationSteps,
  createBreakStep,
  getRotationMoves,
  getRotationSlots,
  getRotationStartTime,
  getSlotLabel,
  getTablesLeftWithoutDealer,
  suggestRotationName,
} from './rotations';
import type { DealerShift, Rotation, RotationStep } from './types';

const T1_STEP: RotationStep = { type: 'table', id: 'T1' };
const T2_STEP: RotationStep = { type: 'table', id: 'T2' };
const BREAK_STEP: RotationStep = { type: 'break', id: 'break-1' };
const ROTATION: Rotation = {
  id: 'rotation',
  venueId: 'venue',
  name: 'Rotation A',
  steps: [T1_STEP, T2_STEP, BREAK_STEP],
  tableIds: ['T1', 'T2'],
  breakDealerUserIds: [],
  advanceCount: 0,
};

function createTables(
  statusesByLabel: Record<string, Table['status']> = { T1: 'open', T2: 'open' },
) {
  return new Map(
    Object.entries(statusesByLabel).map(([label, status]) => [
      label,
      { id: label, label, status } as Table,
    ]),
  );
}

function createShift(id: string, fields: Partial<DealerShift> = {}) {
  return {
    id,
    tableId: null,
    isOnBreak: false,
    breakStep: null,
    since: 0,
    ...fields,
  } as DealerShift;
}

const DANA = createShift('dana', { tableId: 'T1', since: 500 });
const PRIYA = createShift('priya', { tableId: 'T2', since: 200 });
const IVAN = createShift('ivan', {
  isOnBreak: true,
  breakStep: { rotationId: ROTATION.id, stepId: BREAK_STEP.id },
  since: 300,
});

function getDestinations(tables: Map<string, Table>, shifts: DealerShift[]) {
  const moves = getRotationMoves(getRotationSlots(ROTATION, tables, shifts));
  return Object.fromEntries(moves.map(({ shift, to }) => [shift.id, getSlotLabel(to)]));
}

describe('getRotationMoves', () => {
  it('moves each dealer one step, and the last to the first', () => {
    expect(getDestinations(createTables(), [DANA, PRIYA, IVAN])).toEqual({
      dana: 'T2',
      priya: 'Break',
      ivan: 'T1',
    });
  });

  it('skips a closed table', () => {
    expect(getDestinations(createTables({ T1: 'open', T2: 'closed' }), [DANA])).toEqual({
      dana: 'Break',
    });
  });

  it('skips a removed table', () => {
    expect(getDestinations(createTables({ T2: 'open' }), [IVAN])).toEqual({ ivan: 'T2' });
  });

  it('still staffs a breaking table', () => {
    expect(getDestinations(createTables({ T1: 'open', T2: 'breaking' }), [DANA])).toEqual({
      dana: 'T2',
    });
  });

  it('moves nobody when only one step is in use', () => {
    expect(getDestinations(createTables({}), [IVAN])).toEqual({});
  });

  it('ignores a dealer on a break of the same id in another rotation', () => {
    const shift = { ...IVAN, breakStep: { rotationId: 'other', stepId: BREAK_STEP.id } };

    expect(getDestinations(createTables(), [shift])).toEqual({});
  });
});

describe('getTablesLeftWithoutDealer', () => {
  it('names the table that follows an empty step', () => {
    const slots = getRotationSlots(ROTATION, createTables(), [DANA, PRIYA]);

    expect(getTablesLeftWithoutDealer(slots)).toMatchObject([{ label: 'T1' }]);
  });
});

describe('getRotationStartTime', () => {
  it('follows the dealer who has been at a step longest', () => {
    expect(
      getRotationStartTime(getRotationSlots(ROTATION, createTables(), [DANA, PRIYA, IVAN])),
    ).toBe(PRIYA.since);
  });
});

describe('checkRotationAdvance', () => {
  it('refuses an advance that moves nobody', () => {
    expect(checkRotationAdvance(ROTATION, 0, [])?.code).toBe('rotationWithoutMoves');
  });
});

describe('checkRotationSteps', () => {
  it('refuses steps without a table', () => {
    expect(checkRotationSteps([BREAK_STEP, createBreakStep([BREAK_STEP])])?.code).toBe(
      'rotationWithoutTable',
    );
  });

  it('refuses a repeated table', () => {
    expect(checkRotationSteps([T1_STEP, T1_STEP])?.code).toBe('rotationStepRepeated');
  });

  it('accepts several breaks', () => {
    expect(checkRotationSteps([T1_STEP, BREAK_STEP, createBreakStep([BREAK_STEP])])).toBeNull();
  });
});

describe('suggestRotationName', () => {
  it('takes the first unused letter', () => {
    expect(suggestRotationName([ROTATION])).toBe('Rotation B');
  });
});

describe('getDealerRoster', () => {
  it('lists each running table and each dealer in one group', () => {
    const shifts = [DANA, IVAN, createShift('lucy'), createShift('wen', { isOnBreak: true })];

    const roster = getDealerRoster({
      tables: createTables({ T1: 'open', T2: 'open', T3: 'open', T4: 'closed' }),
      shifts: new Map(shifts.map((shift) => [shift.id, shift])),
      rotations: new Map([[ROTATION.id, ROTATION]]),
    });

    expect(roster).toMatchObject({
      rotations: [{ slots: [{ shift: DANA }, { shift: null }, { shift: IVAN }] }],
      otherTables: [{ table: { label: 'T3' }, shift: null }],
      waitingShifts: [{ id: 'lucy' }],
      breakShifts: [{ id: 'wen' }],
    });
  });
});

describe('sortByAvailability', () => {
  it('puts waiting dealers before those on break and those at a table', () => {
    const waitingShift = createShift('lucy', { since: 900 });

    expect(sortByAvailability([DANA, PRIYA, IVAN, waitingShift])).toEqual([
      waitingShift,
      IVAN,
      PRIYA,
      DANA,
    ]);
  });
});
