import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { VenueHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { FloorContent } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../theme/layout';

import { useIsLargeRoom } from './useTable';

interface FloorScreenProps {
  /** Switches between the tables and the dealers. The search field replaces it. */
  switcher: ReactNode;
  searchLabel: string;
  /** The header's main button. */
  action: ReactNode;
  skeleton?: ReactNode;

  /** `query` is empty unless the user is searching. */
  children: (query: string) => ReactNode;
}

/** The frame that both views of the Floor tab share. In a large room its header offers a search. */
export function FloorScreen({
  switcher,
  searchLabel,
  action,
  skeleton,

  children,
}: FloorScreenProps): ReactNode {
  const isLargeRoom = useIsLargeRoom();
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  // The search field's keyboard would cover the sheet that a result opens.
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));
  const actions = (
    <>
      {isLargeRoom && query === null && (
        <IconButton icon="search-outline" label="Search the floor" onPress={() => setQuery('')} />
      )}
      {action}
    </>
  );

  return (
    <Screen isWide header={<VenueHeader title="Floor" actions={actions} />}>
      {query === null ? (
        switcher
      ) : (
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField label={searchLabel} value={query} onChange={setQuery} autoFocus />
          </View>
          <Button
            label="Cancel"
            accessibilityLabel="Cancel search"
            variant="plain"
            isCompact
            onPress={() => setQuery(null)}
            style={styles.cancelButton}
          />
        </View>
      )}
      <FloorContent skeleton={skeleton}>{children(query?.trim() ?? '')}</FloorContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
  cancelButton: { paddingHorizontal: spacing.xs },
});
