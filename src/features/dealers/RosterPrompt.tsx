import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';

export const NO_DEALERS_TEXTS = {
  title: 'No dealers on duty',
  message: 'Dealers appear here when they clock on from their own phones.',
};

/** Leads the roster with the next step of staffing a room, if one is left. */
export function RosterPrompt(): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsWritable();
  const hasDealers = useFloorStore((floor) => floor.shifts.size > 0);
  const needsRotation = useFloorStore(
    ({ rotations, shifts, tables }) => rotations.size === 0 && shifts.size > 1 && tables.size > 0,
  );
  if (hasDealers && !needsRotation) return null;
  return (
    <View style={styles.prompt}>
      {hasDealers ? (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="sync" tone="accent" />}
            title="Set up a rotation"
            subtitle="Then one push moves every dealer on"
            isDisabled={!isWritable}
            onPress={() => navigation.navigate('RotationEditor')}
          />
        </ListGroup>
      ) : (
        <Notice tone="info" {...NO_DEALERS_TEXTS} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { paddingBottom: spacing.md } });
