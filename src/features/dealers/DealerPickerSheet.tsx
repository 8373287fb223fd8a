import { formatShiftStatus } from '@floorcall/domain/dealers/format';
import { sortByAvailability } from '@floorcall/domain/dealers/roster';
import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import type { Table } from '@floorcall/domain/tables/types';
import type { ComponentProps, ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { PickerSheet } from '../../components/PickerSheet';
import type { Sheet } from '../../components/Sheet';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';

interface DealerPickerSheetProps extends ComponentProps<typeof Sheet> {
  isCandidate: (shift: DealerShift) => boolean;
  pendingUserId: string | undefined;
  onPick: (shift: DealerShift) => unknown;
}

/** The dealers on duty, the most available first. */
export function DealerPickerSheet({
  isCandidate,
  pendingUserId,
  onPick,
  ...sheetProps
}: DealerPickerSheetProps): ReactNode {
  const isWritable = useIsWritable();
  const tables = useFloorStore((floor) => floor.tables);
  const shifts = useFloorStore((floor) => floor.shifts);
  // The pending dealer stays listed when the snapshot of the change comes before the reply.
  const candidates = sortByAvailability(shifts.values()).filter(
    (shift) => isCandidate(shift) || shift.userId === pendingUserId,
  );

  function getTable({ tableId }: DealerShift): Table | undefined {
    return tableId ? tables.get(tableId) : undefined;
  }

  return (
    <PickerSheet
      {...sheetProps}
      options={candidates}
      searchLabel="Dealer or table"
      getSearchNames={(shift) => [shift.displayName, getTable(shift)?.label]}
      renderOption={(shift) => (
        <ListRow
          key={shift.id}
          leading={<Avatar name={getDealerName(shift)} />}
          title={getDealerName(shift)}
          subtitle={<LiveText getText={(now) => formatShiftStatus(shift, getTable(shift), now)} />}
          isLoading={shift.userId === pendingUserId}
          isDisabled={!isWritable}
          onPress={() => onPick(shift)}
        />
      )}
      emptyState={
        <EmptyState
          picture="id-card-outline"
          tone="textSecondary"
          title="No dealer available"
          message="Ask a dealer to clock on from their phone, and they appear here."
        />
      }
    />
  );
}
