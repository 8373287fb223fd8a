import { PRIVACY_RESPONSE_DAYS } from '@floorcall/domain/privacy/rules';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useAction } from '../../hooks/useAction';
import { useServerQuery } from '../../hooks/useFetch';
import { useIsWritable } from '../../hooks/useIsWritable';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';

import { PrivacyRequestCard } from './PrivacyRequestCard';
import { PrivacyRequestList } from './PrivacyRequestList';
import { shareExport } from './shareExport';

export function PrivacyRequestScreen({ navigation }: RouteProps<'PrivacyRequest'>): ReactNode {
  const { api, files } = useServices();
  const isWritable = useIsWritable();
  const sentRequests = useServerQuery('listSentPrivacyRequests', {});
  const exportData = useAction(async () => {
    const { accountData } = await api.executeQuery('exportAccountData', {});
    await shareExport(files, 'floorcall-my-data', accountData);
  });

  return (
    <Screen header={<BackHeader title="Privacy request" />}>
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            title="Get a copy of your data"
            subtitle="Your profile, roles, shifts and activity, in a file you get right away"
            leading={<IconTile icon="download-outline" tone="accent" />}
            isLoading={exportData.isPending}
            isDisabled={!isWritable}
            onPress={() => exportData.execute()}
          />
          <ListRow
            title="Write a request"
            subtitle={`An organization’s owners answer within ${PRIVACY_RESPONSE_DAYS} days`}
            leading={<IconTile icon="create-outline" tone="accent" />}
            isDisabled={!isWritable}
            onPress={() => navigation.navigate('PrivacyRequestForm')}
          />
        </ListGroup>
        <SectionLabel label="Your requests" />
        <PrivacyRequestList
          result={sentRequests}
          renderCard={(request) => (
            <PrivacyRequestCard
              request={request}
              correspondent={`To ${request.organizationName}`}
            />
          )}
          emptyState={
            <EmptyState
              picture="shield-checkmark-outline"
              title="No requests yet"
              message="Write one to have your data explained, corrected or erased."
            />
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
