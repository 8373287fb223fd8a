import type { DealerShift } from '@floorcall/domain/dealers/types';
import { formatClockTime } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { TableDiagram } from '../../components/table/TableDiagram';
import { useCommand } from '../../hooks/useCommand';
import { selectVenue, useVenue } from '../../stores/sessionStore';

import { AssignmentTimer } from './AssignmentTimer';
import { useOtherShiftVenue } from './useDealerDuty';

export function OffDutyState(): ReactNode {
  const venue = useVenue();
  const otherVenue = useOtherShiftVenue();
  const startShift = useCommand('startShift');
  if (otherVenue) {
    return (
      <EmptyState
        picture="business-outline"
        tone="info"
        title={`You’re on duty at ${otherVenue.name}`}
        message={`Clock off there before you clock on at ${venue.name}.`}
        action={{ label: `Go to ${otherVenue.name}`, onPress: () => selectVenue(otherVenue.id) }}
      />
    );
  }
  return (
    <EmptyState
      picture="moon"
      tone="accent"
      title="You are off duty"
      message="Clock on when you’re ready, and the floor will give you a table."
      action={{
        label: 'Clock on',
        icon: 'time-outline',
        onPress: () => startShift.execute({ venueId: venue.id }),
        ...startShift.buttonProps,
      }}
    />
  );
}

export function WaitingState({ shift }: { shift: DealerShift }): ReactNode {
  const clockOnTime = formatClockTime(shift.clockOnAt, useVenue().timeZone);
  return (
    <EmptyState
      picture={<TableDiagram maxSeats={9} width={210} />}
      title="Waiting for assignment"
      message={`You clocked on at ${clockOnTime}. Your table appears here once it’s assigned.`}
    />
  );
}

export function BreakState({ shift }: { shift: DealerShift }): ReactNode {
  const venue = useVenue();
  const resumeShift = useCommand('resumeShift');
  const startedText = `Your break began at ${formatClockTime(shift.since, venue.timeZone)}.`;
  const content = { picture: 'cafe', tone: 'warning', title: 'On break' } as const;
  if (shift.breakStep) {
    return (
      <>
        <AssignmentTimer shift={shift} />
        <EmptyState {...content} message={`${startedText} The next push moves you on.`} />
      </>
    );
  }
  return (
    <EmptyState
      {...content}
      message={`${startedText} Tell the floor when you’re ready for a table.`}
      action={{
        label: 'I’m back',
        onPress: () => resumeShift.execute({ venueId: venue.id }),
        ...resumeShift.buttonProps,
      }}
    />
  );
}
