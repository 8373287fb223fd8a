import { formatGame } from '@floorcall/domain/tables/games';
import { formatCount } from '@floorcall/domain/text/format';
import { canStartGame, type Waitlist } from '@floorcall/domain/waitlist/lists';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { scrollStyles } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useVenue } from '../../stores/sessionStore';
import { SeatRequestsCard } from '../seatRequests/SeatRequestsCard';

import { MatchingEntries } from './MatchingEntries';
import { SortableEntries } from './SortableEntries';
import { WaitlistHeading } from './WaitlistHeading';

/** A sortable list mounts all its rows, so a long one is shown a page at a time and can be searched. */
const PAGE_SIZE = 25;

function StartGameCard({ list }: { list: Waitlist }): ReactNode {
  const navigation = useNavigation();
  const { game, stakesLabel } = list;
  return (
    <ListGroup tone="success">
      <ListRow
        title="Start this game"
        subtitle={`${formatCount(list.entries.length, 'name')}, enough for ${list.tableCount > 0 ? 'another' : 'a'} table`}
        accessibilityLabel="Start this game"
        leading={<IconTile icon="play" tone="success" />}
        isDisabled={!useIsWritable()}
        onPress={() => navigation.navigate('StartGame', { game, stakesLabel })}
      />
    </ListGroup>
  );
}

interface WaitlistViewProps {
  list: Waitlist;
  addAction: ButtonProps;
}

export function WaitlistView({ list, addAction }: WaitlistViewProps): ReactNode {
  const { settings } = useVenue();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [query, setQuery] = useState('');
  const hiddenCount = list.entries.length - visibleCount;
  const isLong = list.entries.length > PAGE_SIZE;
  const startGameCard = canStartGame(list, settings) && <StartGameCard list={list} />;
  // A short list with a running game is worked first. Under a long one the offer would be missed.
  const isStartGameFirst = list.tableCount === 0 || isLong;

  function renderEntries(): ReactNode {
    if (list.entries.length === 0) {
      return (
        <EmptyState
          picture="checkmark-done-outline"
          title="Nobody is waiting"
          message={`Add the next guest who asks for a seat in ${formatGame(list)}.`}
          action={addAction}
        />
      );
    }
    return (
      <>
        <SortableEntries game={list} visibleCount={visibleCount} scrollViewRef={scrollViewRef} />
        {hiddenCount > 0 && (
          <Button
            label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
            variant="secondary"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      style={scrollStyles.view}
      contentContainerStyle={scrollStyles.content}
    >
      {(isLong || query !== '') && (
        <SearchField label="Find a name on this list" value={query} onChange={setQuery} />
      )}
      {query.trim() === '' ? (
        <>
          <SeatRequestsCard />
          {isStartGameFirst && startGameCard}
          <WaitlistHeading list={list} />
          {renderEntries()}
          {!isStartGameFirst && startGameCard}
        </>
      ) : (
        <MatchingEntries entries={list.entries} query={query} maxCount={PAGE_SIZE} />
      )}
    </Animated.ScrollView>
  );
}
