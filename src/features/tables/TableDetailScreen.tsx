import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { FloorContent } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';

import { ClosedTableView } from './ClosedTableView';
import { RunningTableView } from './RunningTableView';
import { useTable } from './useTable';

export function TableDetailScreen({ route, navigation }: RouteProps<'TableDetail'>): ReactNode {
  const table = useTable(route.params.tableId);
  if (table)
    return isTableRunning(table) ? (
      <RunningTableView table={table} />
    ) : (
      <ClosedTableView table={table} />
    );
  return (
    <Screen header={<BackHeader title="Table" />}>
      <FloorContent>
        <EmptyState
          picture="trash-outline"
          tone="textSecondary"
          title="This table was removed"
          message="Its history stays in Insights."
          action={{
            label: 'Back to the floor',
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      </FloorContent>
    </Screen>
  );
}
