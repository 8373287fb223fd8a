import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { VenueHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { FloorContent } from '../../components/LoadStates';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useIsWritable } from '../../hooks/useIsWritable';
import { SeatRequestsCard } from '../seatRequests/SeatRequestsCard';

import { ListChips } from './ListChips';
import { useOpenDisplay } from './useDisplayMode';
import { useSelectedList, useWaitlists } from './useWaitlists';
import { WaitlistView } from './WaitlistView';

export function WaitlistScreen(): ReactNode {
  const navigation = useNavigation();
  const openDisplay = useOpenDisplay();
  const lists = useWaitlists();
  const selectedList = useSelectedList(lists);
  const addAction = {
    icon: 'add',
    isDisabled: !useIsWritable(),
    onPress: () => navigation.navigate('AddToWaitlist'),
  } as const;

  const headerActions = (
    <>
      <IconButton icon="tv-outline" label="Show the lobby board" onPress={openDisplay} />
      <IconButton label="Add to waitlist" variant="primary" {...addAction} />
    </>
  );

  return (
    <Screen header={<VenueHeader title="Waitlist" actions={headerActions} />}>
      <FloorContent>
        {selectedList ? (
          <>
            <ListChips lists={lists} selectedKey={selectedList.key} />
            <WaitlistView
              key={selectedList.key}
              list={selectedList}
              addAction={{ label: 'Add a guest', ...addAction }}
            />
          </>
        ) : (
          <ScreenScrollView>
            <SeatRequestsCard />
            <EmptyState
              picture="list-outline"
              title="No lists yet"
              message="Start one for any game and stakes. It doesn’t need a table."
              action={{ label: 'Start a list', ...addAction }}
            />
          </ScreenScrollView>
        )}
      </FloorContent>
    </Screen>
  );
}
