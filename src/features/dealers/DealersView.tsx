import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';
import { FloorScreen } from '../tables/FloorScreen';

import { RosterList } from './RosterList';

export function DealersView({ switcher }: { switcher: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsWritable();
  const hasTables = useFloorStore((floor) => floor.tables.size > 0);
  const createButton = (
    <IconButton
      icon="add"
      label="New rotation"
      variant="primary"
      isDisabled={!isWritable}
      onPress={() => navigation.navigate('RotationEditor')}
    />
  );
  return (
    <FloorScreen
      switcher={switcher}
      searchLabel="Dealer, table or rotation"
      action={hasTables && createButton}
    >
      {(query) => <RosterList query={query} />}
    </FloorScreen>
  );
}
