import type { AccountQuery } from '../pipeline/definitions';

export const getServerTime: AccountQuery<'getServerTime'> = {
  permission: 'signedIn',
  execute: ({ now }) => ({ serverTime: now }),
};
