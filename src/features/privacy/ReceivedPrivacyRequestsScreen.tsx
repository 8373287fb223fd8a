import type { ReceivedPrivacyRequest } from '@floorcall/domain/privacy/types';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useServerQuery } from '../../hooks/useFetch';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/routes';

import { formatRequester, PrivacyRequestCard } from './PrivacyRequestCard';
import { PrivacyRequestList } from './PrivacyRequestList';

export function ReceivedPrivacyRequestsScreen({
  navigation,
  route,
}: RouteProps<'ReceivedPrivacyRequests'>): ReactNode {
  const { organizationId } = route.params;
  const organization = useOrganization(organizationId);
  const isWritable = useIsWritable();
  const result = useServerQuery('listReceivedPrivacyRequests', { organizationId });

  function renderCard(request: ReceivedPrivacyRequest): ReactNode {
    const answerButton = (
      <Button
        label="Answer"
        accessibilityLabel={`Answer ${request.requesterName}`}
        variant="secondary"
        isCompact
        isDisabled={!isWritable}
        onPress={() => navigation.navigate('CompletePrivacyRequest', { request })}
      />
    );
    return (
      <PrivacyRequestCard
        request={request}
        correspondent={formatRequester(request)}
        action={request.status === 'open' && answerButton}
      />
    );
  }

  return (
    <Screen header={<BackHeader title="Privacy inbox" subtitle={organization.name} />}>
      <ScreenScrollView>
        <PrivacyRequestList
          result={result}
          renderCard={renderCard}
          emptyState={
            <EmptyState
              picture="file-tray-outline"
              title="No privacy requests"
              message="When staff or players ask about their data, the request and its due date show here."
            />
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
