import { DAY_MS } from '@floorcall/domain/time/types';

import type { Evening } from './evening';

/** One answered request and one open one, for the owner's privacy inbox. */
export async function seedPrivacy({
  accounts,
  backend,
  now,
  organizationId,
}: Evening): Promise<void> {
  backend.setTime(now - 20 * DAY_MS);
  const { requestId } = await accounts.supervisor.executeCommand('createPrivacyRequest', {
    organizationId,
    type: 'access',
    message: 'Who can see the activity that is logged under my name?',
  });

  backend.setTime(now - 18 * DAY_MS);
  await accounts.owner.executeCommand('completePrivacyRequest', {
    organizationId,
    requestId,
    response: 'Only the owners, and the managers of the venue where you worked that day.',
  });

  backend.setTime(now - 6 * DAY_MS);
  await accounts.dealer.executeCommand('createPrivacyRequest', {
    organizationId,
    type: 'other',
    message: 'How long do you keep the record of my shifts?',
  });
}
