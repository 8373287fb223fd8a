import { getTableSeats } from '@floorcall/domain/floor/selectors';
import { checkTableClosing } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { formatClockTime, formatDuration } from '@floorcall/domain/time/format';
import type { EpochMs } from '@floorcall/domain/time/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { playHaptic } from '../../components/haptics';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';

import { TableAgenda } from './TableAgenda';
import { TableSeatMap } from './TableSeatMap';
import { formatTableTitle } from './tableTitle';
import { useIsNarrow } from './useIsNarrow';

/** A long agenda scrolls, instead of shrinking the map below this part of the window. */
const MIN_MAP_HEIGHT_RATIO = 0.53;

function OpenTimeText({ openedAt }: { openedAt: EpochMs }): ReactNode {
  const prefix = useIsNarrow() ? 'Since' : 'Open since';
  const openedTime = formatClockTime(openedAt, useVenue().timeZone);
  return (
    <LiveText getText={(now) => `${prefix} ${openedTime} · ${formatDuration(now - openedAt)}`} />
  );
}

function CloseTableButton({ table }: { table: Table }): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useClose();
  const confirm = useConfirm();
  const closeTable = useCommand('closeTable');
  const isNarrow = useIsNarrow();

  async function confirmClosing(): Promise<void> {
    if (checkTableClosing(table, getTableSeats(useFloorStore.getState(), table).length)) {
      playHaptic('warning');
      navigation.navigate('CloseTable', { tableId: table.id });
      return;
    }
    const isConfirmed = await confirm({
      title: `Close ${table.label}?`,
      message: 'Its dealer is released and its open requests end. You can reopen it later.',
      confirmLabel: `Close ${table.label}`,
    });
    if (!isConfirmed || !(await closeTable.execute({ venueId: table.venueId, tableId: table.id })))
      return;
    closeScreen();
    showToast({ message: `${table.label} closed` });
  }

  return (
    <Button
      label="Close table"
      icon={isNarrow ? undefined : 'close-circle-outline'}
      variant="secondary"
      onPress={confirmClosing}
      style={styles.footerButton}
      {...closeTable.buttonProps}
    />
  );
}

export function RunningTableView({ table }: { table: Table }): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !useIsWritable();
  const isNarrow = useIsNarrow();
  const windowHeight = useWindowDimensions().height;
  const tableId = table.id;

  return (
    <Screen
      header={
        <BackHeader
          title={formatTableTitle(table)}
          subtitle={table.openedAt !== null && <OpenTimeText openedAt={table.openedAt} />}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label="Table actions"
              onPress={() => navigation.navigate('TableActions', { tableId })}
            />
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            label={table.dealerUserId ? 'Change dealer' : 'Assign dealer'}
            icon={isNarrow ? undefined : 'sync-outline'}
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => navigation.navigate('AssignDealer', { tableId })}
            style={styles.footerButton}
          />
          <CloseTableButton table={table} />
        </ButtonRow>
      }
    >
      <ScreenScrollView>
        <View style={[styles.map, { minHeight: windowHeight * MIN_MAP_HEIGHT_RATIO }]}>
          <TableSeatMap
            table={table}
            getSeatProps={(seatNo, seat) =>
              seat
                ? {
                    isDisabled,
                    onPress: () => navigation.navigate('SeatedGuest', { guestId: seat.guestId }),
                  }
                : {
                    isDisabled: isDisabled || table.status === 'breaking',
                    onPress: () => navigation.navigate('SeatGuest', { tableId, seatNo }),
                  }
            }
          />
        </View>
        <TableAgenda table={table} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
  footerButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
