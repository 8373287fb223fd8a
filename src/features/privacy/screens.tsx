import type { ReactNode } from 'react';

export type PrivacyRouteParams = {
  PrivacyRequest: undefined;
  DeleteAccount: undefined;
};

export function renderPrivacyScreens(): ReactNode {
  return null;
}
