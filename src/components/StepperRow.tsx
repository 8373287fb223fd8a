import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** A ListGroup row with minus and plus buttons. */
export function StepperRow({
  title,
  subtitle,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      action={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={`Decrease ${title}`}
            isDisabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <Text variant="title" isCentered isTabular aria-live="polite" style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon="add"
            label={`Increase ${title}`}
            isDisabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 52 },
});
