import {
  formatAcknowledgement,
  formatRequestDetails,
  formatRequestTitle,
  sortOldestFirst,
} from '@floorcall/domain/floorRequests/rules';
import { FLOOR_REQUEST_LABELS, type FloorRequest } from '@floorcall/domain/floorRequests/types';
import { formatStopwatch } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useIsNarrow } from '../tables/useIsNarrow';

import { REQUEST_ICONS } from './requestIcons';
import { useOwnRequests } from './useOwnRequests';

function RequestProgress({ request }: { request: FloorRequest }): ReactNode {
  if (request.status === 'open') {
    return <LiveText getText={(now) => `Sent ${formatStopwatch(now - request.createdAt)} ago`} />;
  }
  return (
    <Text variant="captionStrong" color="success">
      {formatAcknowledgement(request)}
    </Text>
  );
}

function OwnRequestRow({
  request,
  isAtTable,
}: {
  request: FloorRequest;
  isAtTable: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const withdrawRequest = useCommand('withdrawFloorRequest');
  const { id: requestId, venueId, type, note, seatNo } = request;
  const title = isAtTable ? FLOOR_REQUEST_LABELS[type] : formatRequestTitle(request);
  const details = formatRequestDetails(request);

  async function sendWithdrawal(): Promise<void> {
    if (await withdrawRequest.execute({ venueId, requestId }))
      showToast({ message: 'Request withdrawn' });
  }

  return (
    <ListRow
      leading={!isNarrow && <IconTile {...REQUEST_ICONS[type]} />}
      title={title}
      subtitle={
        <>
          <RequestProgress request={request} />
          {details && ` · ${details}`}
          {isAtTable && request.status === 'open' && !details && (
            <Text variant="captionStrong" color="accent">
              {' · Add\u00a0note'}
            </Text>
          )}
        </>
      }
      onPress={
        isAtTable
          ? () => navigation.navigate('RequestForm', { type, sentRequest: { note, seatNo } })
          : undefined
      }
      action={
        <Button
          label="Withdraw"
          accessibilityLabel={`Withdraw ${title}`}
          variant="secondary"
          isCompact
          onPress={sendWithdrawal}
          {...withdrawRequest.buttonProps}
        />
      }
    />
  );
}

/** The progress of the dealer's unresolved requests. `tableId` is the table that they are at now. */
export function OwnRequestList({ tableId }: { tableId: string | null }): ReactNode {
  const requests = sortOldestFirst(useOwnRequests().values());
  if (requests.length === 0) return null;
  return (
    <ListGroup>
      {requests.map((request) => (
        <OwnRequestRow key={request.id} request={request} isAtTable={request.tableId === tableId} />
      ))}
    </ListGroup>
  );
}
