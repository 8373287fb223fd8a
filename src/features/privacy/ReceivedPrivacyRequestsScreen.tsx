import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { FetchedContent } from '../../components/LoadStates';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useServerQuery } from '../../hooks/useFetch';
import { useIsWritable } from '../../hooks/useIsWritable';
import type { RouteProps } from '../../navigation/routes';
import { useAccess } from '../../stores/sessionStore';

import { formatRequester, PrivacyRequestCard } from './PrivacyRequestCard';

export function ReceivedPrivacyRequestsScreen({
  navigation,
  route,
}: RouteProps<'ReceivedPrivacyRequests'>): ReactNode {
  const { organizationId } = route.params;
  const organization = useAccess().organizations.find(({ id }) => id === organizationId);
  const isWritable = useIsWritable();
  const result = useServerQuery('listReceivedPrivacyRequests', { organizationId });

  return (
    <Screen header={<BackHeader title="Privacy inbox" subtitle={organization?.name} />}>
      <ScreenScrollView>
        <FetchedContent result={result}>
          {({ requests }) =>
            requests.length === 0 ? (
              <EmptyState
                picture="file-tray-outline"
                title="No privacy requests"
                message="When staff or players ask about their data, the request and its due date show here."
              />
            ) : (
              requests.map((request) => (
                <PrivacyRequestCard
                  key={request.id}
                  request={request}
                  correspondent={formatRequester(request)}
                  action={
                    request.status === 'open' && (
                      <Button
                        label="Answer"
                        accessibilityLabel={`Answer ${request.requesterName}`}
                        variant="secondary"
                        isCompact
                        isDisabled={!isWritable}
                        onPress={() => navigation.navigate('CompletePrivacyRequest', { request })}
                      />
                    )
                  }
                />
              ))
            )
          }
        </FetchedContent>
      </ScreenScrollView>
    </Screen>
  );
}
