import { findTableRequest } from '@floorcall/domain/floor/selectors';
import { formatAcknowledgement, formatRequestDetails } from '@floorcall/domain/floorRequests/rules';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';
import { getFullName } from '@floorcall/domain/guests/rules';
import { getMustMoveQueue } from '@floorcall/domain/seating/mustMove';
import { getTransferRequests } from '@floorcall/domain/seating/transfers';
import type { TransferRequest } from '@floorcall/domain/seating/types';
import type { Table } from '@floorcall/domain/tables/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFloorStore } from '../../stores/floorStore';
import { REQUEST_ICONS } from '../floorRequests/requestIcons';
import { SuggestionRow } from '../seating/SuggestionRow';
import { selectSuggestions } from '../seating/suggestionSelectors';

import { describeRequestStatus } from './tableStatus';
import { useMainTable, useTable } from './useTable';

function FloorRequestRow({ request }: { request: FloorRequest }): ReactNode {
  const navigation = useNavigation();
  const { label, tone } = describeRequestStatus(request);
  const progressText =
    request.status === 'open' ? 'Waiting for an answer' : formatAcknowledgement(request);
  return (
    <ListRow
      leading={<IconTile icon={REQUEST_ICONS[request.type].icon} tone={tone} />}
      title={label}
      subtitle={[formatRequestDetails(request), progressText].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Home', { screen: 'Requests' }, { pop: true })}
    />
  );
}

function BreakingRow({ tableId }: { tableId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="shuffle" tone="warning" />}
      title="Breaking"
      subtitle="No new players · draw for seats"
      onPress={() => navigation.navigate('BreakTable', { tableId })}
    />
  );
}

function MustMoveRow({ tableId, mainTable }: { tableId: string; mainTable: Table }): ReactNode {
  const navigation = useNavigation();
  const nextGuest = useFloorStore((floor) => getMustMoveQueue(floor, mainTable.id)[0]);
  return (
    <ListRow
      leading={<IconTile icon="git-merge-outline" tone="info" />}
      title={`Must-move to ${mainTable.label}`}
      subtitle={nextGuest && `${getFullName(nextGuest)} moves next`}
      onPress={() => navigation.navigate('MainTable', { tableId })}
    />
  );
}

function TransferRequestRow({ request }: { request: TransferRequest }): ReactNode {
  const navigation = useNavigation();
  const guest = useFloorStore((floor) => floor.guests.get(request.guestId));
  const toTable = useTable(request.toTableId);
  return (
    <ListRow
      leading={<IconTile icon="swap-horizontal" tone="info" />}
      title={guest ? getFullName(guest) : 'Player'}
      subtitle={`Wants a table change · to ${toTable?.label ?? 'any table'}`}
      onPress={() => navigation.navigate('SeatedGuest', { guestId: request.guestId })}
    />
  );
}

/** What is pending at a table: its next player, its dealer's request and its players' moves. */
export function TableAgenda({ table }: { table: Table }): ReactNode {
  const tableId = table.id;
  const suggestion = useFloorStore(
    useShallow((floor) =>
      selectSuggestions(floor).find((candidate) => candidate.tableId === tableId),
    ),
  );
  const floorRequest = useFloorStore((floor) => findTableRequest(floor, tableId));
  const transferRequests = useFloorStore(
    useShallow((floor) =>
      getTransferRequests(floor).filter((request) => request.fromTableId === tableId),
    ),
  );
  const mainTable = useMainTable(table);
  const isBreaking = table.status === 'breaking';
  if (!suggestion && !floorRequest && !isBreaking && !mainTable && transferRequests.length === 0)
    return null;

  return (
    <ListGroup>
      {floorRequest && <FloorRequestRow request={floorRequest} />}
      {suggestion && <SuggestionRow suggestion={suggestion} />}
      {isBreaking && <BreakingRow tableId={tableId} />}
      {mainTable && <MustMoveRow tableId={tableId} mainTable={mainTable} />}
      {transferRequests.map((request) => (
        <TransferRequestRow key={request.id} request={request} />
      ))}
    </ListGroup>
  );
}
