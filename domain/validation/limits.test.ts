import { commandSchemas } from '../api';

describe('a text limit', () => {
  const limits = [
    ['createGuest', 'firstName', 80, 'Use 80 characters or fewer.'],
    ['createGuest', 'privateNote', 2000, 'Use 2,000 characters or fewer.'],
    ['openTable', 'label', 12, 'Use 12 characters or fewer.'],
    ['openTable', 'stakesLabel', 24, 'Use 24 characters or fewer.'],
    ['createFloorRequest', 'note', 140, 'Use 140 characters or fewer.'],
    ['createEvent', 'title', 80, 'Use 80 characters or fewer.'],
    ['createEvent', 'description', 2000, 'Use 2,000 characters or fewer.'],
    ['createCampaign', 'message', 500, 'Use 500 characters or fewer.'],
  ] as const;

  it.each(limits)('of %s accepts a %s of %d characters', (commandName, field, maxLength) => {
    const input = { [field]: 'Z'.repeat(maxLength) };

    expect(commandSchemas[commandName].validateSyncAt(field, input)).toBe(input[field]);
  });

  it.each(limits)(
    'of %s refuses a %s over %d characters, and names the limit',
    (commandName, field, maxLength, message) => {
      const input = { [field]: 'Z'.repeat(maxLength + 1) };

      expect(() => commandSchemas[commandName].validateSyncAt(field, input)).toThrow(message);
    },
  );
});

describe('a number limit', () => {
  it.each([1, 11])('refuses a table with maxSeats %d', (maxSeats) => {
    expect(() => commandSchemas.openTable.validateSyncAt('maxSeats', { maxSeats })).toThrow(
      'Enter a whole number from 2 to 10.',
    );
  });

  it('refuses a campaign window of 367 days', () => {
    const input = { rule: { minVisits: 3, windowDays: 367 } };

    expect(() => commandSchemas.createCampaign.validateSyncAt('rule.windowDays', input)).toThrow(
      'Enter a whole number from 1 to 366.',
    );
  });
});
