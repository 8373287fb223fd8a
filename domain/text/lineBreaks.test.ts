import { preventBreaksInParts } from './lineBreaks';

describe('preventBreaksInParts', () => {
  it('leaves breaking spaces only around the separator', () => {
    expect(preventBreaksInParts('Jan 16 · 7:00 PM')).toBe('Jan\u00A016 · 7:00\u00A0PM');
  });
});
