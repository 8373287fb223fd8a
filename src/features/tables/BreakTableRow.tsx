import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

interface BreakTableRowProps {
  tableId: string;
  isDisabled: boolean;
}

/** Replaces the sheet that it is in with the table's draw. */
export function BreakTableRow({ tableId, isDisabled }: BreakTableRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="shuffle" tone="danger" />}
      title="Break table"
      subtitle="Draw players for open seats, then close"
      isDisabled={isDisabled}
      onPress={() => navigation.dispatch(StackActions.replace('BreakTable', { tableId }))}
    />
  );
}
