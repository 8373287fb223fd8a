import { getErrorMessage } from '../errors/errorMessages';

import { checkCampaignWording, findRefusedPhrase } from './wording';

describe('findRefusedPhrase', () => {
  it.each([
    ['Cash out early tonight', 'cash out'],
    ['10% cashback', 'cashback'],
    ['Your free bet is waiting', 'free bet'],
    ['Double bonus chips!', 'bonus chips'],
    ['$20 wagering credit', 'wagering credit'],
    ['Rakeback for regulars', 'rakeback'],
    ['Points are redeemable for cash', 'redeemable for cash'],
    ['A free buy-in', 'free buy in'],
  ])('finds the phrase in "%s"', (text, expectedPhrase) => {
    expect(findRefusedPhrase(text)).toBe(expectedPhrase);
  });

  it.each([
    'CASH OUT',
    'cash-out',
    'Cash‑Out',
    'cashout',
    'cash  out',
    'cash\nout',
    'ｃａｓｈ out',
  ])('ignores case, hyphenation and spacing in %j', (text) => {
    expect(findRefusedPhrase(text)).toBeDefined();
  });

  it.each([
    'Our biggest cash game yet',
    'Free cash game lessons',
    'Better seats, free better coffee',
    'A freeroll on Sunday',
    'Cashier outside the lounge',
    'Feel free. Bet you’ll like it',
  ])('accepts "%s"', (text) => {
    expect(findRefusedPhrase(text)).toBeUndefined();
  });
});

describe('checkCampaignWording', () => {
  it.each([
    { title: 'Free bets', message: 'Hello' },
    { title: 'Hello', message: 'Free bets' },
  ])('names the phrase in %j', (campaign) => {
    expect(getErrorMessage(checkCampaignWording(campaign))).toContain('“free bets”');
  });

  it('does not join the title to the message', () => {
    expect(checkCampaignWording({ title: 'Bring cash', message: 'Out on the deck' })).toBeNull();
  });
});
