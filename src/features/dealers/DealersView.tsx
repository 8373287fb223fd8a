import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { VenueHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { FloorContent } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';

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
    <Screen header={<VenueHeader title="Floor" actions={hasTables && createButton} />}>
      {switcher}
      <FloorContent>
        <RosterList />
      </FloorContent>
    </Screen>
  );
}
