import { formatShiftStatus } from '@floorcall/domain/dealers/format';
import { sortByAvailability } from '@floorcall/domain/dealers/roster';
import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';

interface DealerPickerProps {
  isCandidate: (shift: DealerShift) => boolean;
  pendingUserId: string | undefined;
  onPick: (shift: DealerShift) => unknown;
}

/** The dealers on duty, the most available first. */
export function DealerPicker({ isCandidate, pendingUserId, onPick }: DealerPickerProps): ReactNode {
  const isWritable = useIsWritable();
  const tables = useFloorStore((floor) => floor.tables);
  const shifts = useFloorStore((floor) => floor.shifts);
  // The pending dealer stays listed when the snapshot of the change comes before the reply.
  const candidates = sortByAvailability(shifts.values()).filter(
    (shift) => isCandidate(shift) || shift.userId === pendingUserId,
  );
  if (candidates.length === 0) {
    return (
      <EmptyState
        picture="id-card-outline"
        tone="textSecondary"
        title="No dealer available"
        message="Ask a dealer to clock on from their phone, and they appear here."
      />
    );
  }
  return (
    <ListGroup>
      {candidates.map((shift) => {
        const table = shift.tableId ? tables.get(shift.tableId) : undefined;
        return (
          <ListRow
            key={shift.id}
            leading={<Avatar name={getDealerName(shift)} />}
            title={getDealerName(shift)}
            subtitle={<LiveText getText={(now) => formatShiftStatus(shift, table, now)} />}
            isLoading={shift.userId === pendingUserId}
            isDisabled={!isWritable}
            onPress={() => onPick(shift)}
          />
        );
      })}
    </ListGroup>
  );
}
