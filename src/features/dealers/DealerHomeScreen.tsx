import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { VenueHeader } from '../../components/Headers';
import { LoadingState, NoAccessState } from '../../components/LoadStates';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { OwnRequestList } from '../floorRequests/OwnRequestList';
import { RequestButtons } from '../floorRequests/RequestButtons';
import { useOwnRequestAlerts } from '../floorRequests/useOwnRequestAlerts';
import { formatTableTitle } from '../tables/tableTitle';

import { AssignmentTimer } from './AssignmentTimer';
import { DealerSeatMap, DealerTableSkeleton } from './DealerSeatMap';
import { BreakState, OffDutyState, WaitingState } from './DutyStates';
import { DutySwitch } from './DutySwitch';
import { useDealerDuty, type DealerDuty } from './useDealerDuty';

/** In a shorter window the request buttons and the sent requests would hide the seat map. */
const MIN_HEIGHT_FOR_REQUESTS = 700;

/** Keeps the screen on while it is mounted. */
function KeepAwake(): ReactNode {
  // Releasing the lock rejects if the system never granted it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function DutyContent({ duty }: { duty: DealerDuty }): ReactNode {
  switch (duty.status) {
    case 'loading':
      return <LoadingState skeleton={<DealerTableSkeleton />} />;
    case 'denied':
      return <NoAccessState />;
    case 'offDuty':
      return <OffDutyState />;
    case 'waiting':
      return <WaitingState shift={duty.shift} />;
    case 'onBreak':
      return <BreakState shift={duty.shift} />;
    case 'atTable':
      return <DealerSeatMap table={duty.table} />;
  }
}

export function DealerHomeScreen(): ReactNode {
  const duty = useDealerDuty();
  const { shift, table } = duty;
  const { height } = useWindowDimensions();
  const isCompact = table !== undefined && height < MIN_HEIGHT_FOR_REQUESTS;
  useOwnRequestAlerts();
  return (
    <Screen
      header={
        <VenueHeader
          title={table ? formatTableTitle(table) : 'Dealer'}
          actions={<DutySwitch duty={duty} />}
        />
      }
      footer={table && <RequestButtons tableId={table.id} isCompact={isCompact} />}
    >
      {shift && <KeepAwake />}
      <ScreenScrollView>
        {shift && table && <AssignmentTimer shift={shift} isCompact={isCompact} />}
        {shift && !isCompact && <OwnRequestList tableId={shift.tableId} />}
        <DutyContent duty={duty} />
      </ScreenScrollView>
    </Screen>
  );
}
