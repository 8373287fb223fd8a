import { getActivityKind } from './rules';
import { describeActivity } from './sentences';
import { ACTIVITY_ACTIONS_BY_KIND } from './types';

const DIRECTORY = {
  users: new Map([
    ['maya', { displayName: 'Maya Singh', deletedAt: null }],
    ['dana', { displayName: 'Dana Wolfe', deletedAt: null }],
  ]),
  guests: new Map([['ana', { firstName: 'Ana', lastName: 'Ruiz' }]]),
};

function describeEntry(action, fields = {}) {
  const entry = {
    id: 'entry',
    at: 0,
    kind: getActivityKind(action),
    action,
    actorUserId: 'maya',
    guestIds: [],
    details: {},
  };
  return describeActivity({ ...entry, ...fields }, DIRECTORY);
}

describe('describeActivity', () => {
  it.each(Object.values(ACTIVITY_ACTIONS_BY_KIND).flat())(
    'gives %s a whole sentence even without details',
    (action) => {
      const { sentence } = describeEntry(action);

      expect(sentence).toMatch(/^[A-Z]\S* \S/);
      expect(sentence).not.toMatch(/undefined|null| {2}| $/);
    },
  );

  it('says how many waiting guests a seating skipped', () => {
    const details = { tableLabel: 'T4', seatNo: 6, skippedCount: 2 };

    expect(describeEntry('guestSeated', { guestIds: ['ana'], details }).sentence).toBe(
      'Maya seated Ana Ruiz at T4 seat 6, ahead of 2 waiting guests',
    );
  });

  it.each([
    ['maya', 'Maya clocked Dana Wolfe off'],
    ['dana', 'Dana clocked off'],
  ])('describes Dana’s shift that %s ended', (actorUserId, expectedSentence) => {
    const details = { subjectUserId: 'dana' };

    expect(describeEntry('shiftEnded', { details, actorUserId }).sentence).toBe(expectedSentence);
  });

  it('gives both roles of a role change', () => {
    const details = { subjectUserId: 'dana', previousRole: 'dealer', role: 'owner' };

    expect(describeEntry('membershipUpdated', { details }).sentence).toBe(
      'Maya changed Dana Wolfe from a dealer to an owner',
    );
  });

  it('never names a player', () => {
    expect(JSON.stringify(describeEntry('seatRequestCreated'))).not.toContain('Maya');
  });
});
