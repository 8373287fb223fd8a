import { formatShiftStatus } from '@floorcall/domain/dealers/format';
import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import { findDealerShift } from '@floorcall/domain/floor/selectors';
import { formatDuration } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast, type ToastContent } from '../../components/toast';
import { useCommand, type Command } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';

import { OffDutySheet } from './OffDutySheet';
import { useShiftTable } from './useDealerAssignment';
import { useUndoUnassignment } from './useUndoUnassignment';

/** Any command whose input is a venue and a dealer. */
type DealerCommand = Pick<Command<'unassignDealer'>, 'execute' | 'isPending' | 'isDisabled'>;

const INLINE_ERRORS = { errorDisplay: 'inline' } as const;

function ActionsSheet({
  shift,
  onPickTable,
}: {
  shift: DealerShift;
  onPickTable: () => void;
}): ReactNode {
  const closeSheet = useClose();
  const requestConfirmation = useConfirm();
  const table = useShiftTable(shift);
  const unassignDealer = useCommand('unassignDealer', INLINE_ERRORS);
  const startBreak = useCommand('startDealerBreak', INLINE_ERRORS);
  const endBreak = useCommand('endDealerBreak', INLINE_ERRORS);
  const endShift = useCommand('endDealerShift', INLINE_ERRORS);
  const commands = [unassignDealer, startBreak, endBreak, endShift];
  const getUndoAction = useUndoUnassignment();
  const name = getDealerName(shift);

  const undoAction = table && getUndoAction(shift, table);

  async function runCommand(command: DealerCommand, successToast: ToastContent): Promise<void> {
    if (!(await command.execute({ venueId: shift.venueId, dealerUserId: shift.userId }))) return;
    closeSheet();
    showToast(successToast);
  }

  function getRowProps(
    command: DealerCommand,
    icon: IconName,
    successMessage: string,
  ): Partial<ListRowProps> {
    return {
      leading: <IconTile icon={icon} />,
      hasChevron: false,
      isLoading: command.isPending,
      isDisabled: command.isDisabled,
      onPress: () => runCommand(command, { message: successMessage, action: undoAction }),
    };
  }

  async function confirmEndShift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `End ${name}’s shift?`,
      message: `This clocks them off now${table ? `, and ${table.label} will have no dealer` : ''}. Only they can clock on again.`,
      confirmLabel: 'End shift',
      isDestructive: true,
    });
    if (isConfirmed) await runCommand(endShift, { message: `${name} is off duty` });
  }

  return (
    <Sheet
      title={name}
      subtitle={<LiveText getText={(now) => formatShiftStatus(shift, table, now)} />}
      header={<Notice message={commands.find((command) => command.error)?.errorMessage ?? null} />}
    >
      <ListGroup>
        <ListRow
          leading={<IconTile icon="swap-horizontal" tone="accent" />}
          title={table ? 'Move to another table' : 'Assign a table'}
          isDisabled={endShift.isDisabled}
          onPress={onPickTable}
        />
        {shift.isOnBreak ? (
          <ListRow
            title="End break"
            subtitle={shift.breakStep ? 'Also takes them out of the rotation' : undefined}
            {...getRowProps(endBreak, 'play', `${name} is waiting for a table`)}
          />
        ) : (
          <ListRow
            title="Send on break"
            subtitle={table && `${table.label} will have no dealer`}
            {...getRowProps(startBreak, 'cafe', `${name} is on break`)}
          />
        )}
        {table && (
          <ListRow
            title={`Take off ${table.label}`}
            subtitle="They wait for another table"
            {...getRowProps(
              unassignDealer,
              'remove-circle-outline',
              `${table.label} has no dealer`,
            )}
          />
        )}
        <ListRow
          leading={<IconTile icon="log-out-outline" tone="danger" />}
          title="End shift"
          titleColor="danger"
          subtitle={
            <LiveText getText={(now) => `On duty for ${formatDuration(now - shift.clockOnAt)}`} />
          }
          hasChevron={false}
          isLoading={endShift.isPending}
          isDisabled={endShift.isDisabled}
          onPress={confirmEndShift}
        />
      </ListGroup>
    </Sheet>
  );
}

export function DealerActionsSheet({ navigation, route }: RouteProps<'DealerActions'>): ReactNode {
  const shift = useFloorStore((floor) => findDealerShift(floor, route.params.dealerUserId));
  if (!shift) return <OffDutySheet />;
  return (
    <ActionsSheet
      shift={shift}
      onPickTable={() => navigation.replace('AssignTable', route.params)}
    />
  );
}
