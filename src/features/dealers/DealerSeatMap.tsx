import type { Table } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingState } from '../../components/LoadStates';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { SeatMap } from '../../components/table/SeatMap';
import { radii, spacing } from '../../theme/layout';

import { useDealerSeats } from './useDealerSeats';

export function DealerTableSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        <SkeletonBlock width={240} height={380} radius={radii.pill} />
      </View>
    </Skeleton>
  );
}

export function DealerSeatMap({ table }: { table: Table }): ReactNode {
  const seats = useDealerSeats(table);
  if (!seats) return <LoadingState skeleton={<DealerTableSkeleton />} />;
  return <SeatMap table={table} seats={seats} dealerName="You" />;
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', paddingTop: spacing.xl },
});
