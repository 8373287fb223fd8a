import type { ReceivedPrivacyRequest } from '@floorcall/domain/privacy/types';
import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack } from '../../navigation/stack';

import { CloseOrganizationSheet } from './CloseOrganizationSheet';
import { CompletePrivacyRequestScreen } from './CompletePrivacyRequestScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyRequestFormScreen } from './PrivacyRequestFormScreen';
import { PrivacyRequestScreen } from './PrivacyRequestScreen';
import { ReceivedPrivacyRequestsScreen } from './ReceivedPrivacyRequestsScreen';

export type PrivacyRouteParams = {
  PrivacyRequest: undefined;
  PrivacyRequestForm: undefined;
  ReceivedPrivacyRequests: { organizationId: string };
  CompletePrivacyRequest: { request: ReceivedPrivacyRequest };
  DeleteAccount: undefined;
  CloseOrganization: { organizationId: string; name: string };
};

export function renderPrivacyScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="PrivacyRequest" component={PrivacyRequestScreen} />
      <Stack.Screen name="PrivacyRequestForm" component={PrivacyRequestFormScreen} />
      <Stack.Screen name="ReceivedPrivacyRequests" component={ReceivedPrivacyRequestsScreen} />
      <Stack.Screen name="CompletePrivacyRequest" component={CompletePrivacyRequestScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen
        name="CloseOrganization"
        component={CloseOrganizationSheet}
        options={SHEET_OPTIONS}
      />
    </>
  );
}
