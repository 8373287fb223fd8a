import { formatCount } from '@floorcall/domain/text/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFloorStore } from '../../stores/floorStore';
import { sizes } from '../../theme/layout';

import { selectSuggestions } from './suggestionSelectors';
import { SuggestionSummary } from './SuggestionSummary';

/** The floor's first suggestion, and the way to the others. Renders nothing without one. */
export function NextUpCard(): ReactNode {
  const navigation = useNavigation();
  const suggestion = useFloorStore(useShallow((floor) => selectSuggestions(floor)[0]));
  const suggestionCount = useFloorStore((floor) => selectSuggestions(floor).length);
  if (!suggestion) return null;
  return (
    <ListGroup tone="success">
      <SuggestionSummary suggestion={suggestion} prefix="Next up" />
      {suggestionCount > 1 && (
        <Touchable onPress={() => navigation.navigate('Suggestions')} style={styles.link}>
          <Text variant="captionStrong" color="success">
            {formatCount(suggestionCount - 1, 'more seat')} to fill
          </Text>
          <Icon name="chevron-forward" size={16} color="success" />
        </Touchable>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
