import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useVenue } from '../../stores/sessionStore';
import { applyOpacity } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

import type { DealerDuty } from './useDealerDuty';

/** In a narrower window the label would cut the screen's title short. */
const MIN_WIDTH_FOR_LABEL = 360;

export function DutySwitch({ duty: { status, shift, table } }: { duty: DealerDuty }): ReactNode {
  const styles = useStyles();
  const venueId = useVenue().id;
  const { width, fontScale } = useWindowDimensions();
  const requestConfirmation = useConfirm();
  const startShift = useCommand('startShift');
  const endShift = useCommand('endShift');
  const isPending = startShift.isPending || endShift.isPending;
  const isOnDuty = isPending ? startShift.isPending : shift !== undefined;

  async function clockOff(): Promise<void> {
    const isConfirmed =
      !table ||
      (await requestConfirmation({
        title: 'Clock off?',
        message: `${table.label} will have no dealer until the floor assigns one.`,
        confirmLabel: 'Clock off',
        cancelLabel: 'Keep dealing',
        isDestructive: true,
      }));
    if (isConfirmed) await endShift.execute({ venueId });
  }

  if (!shift && status !== 'offDuty') return null;
  return (
    <View style={styles.pill}>
      {width / fontScale >= MIN_WIDTH_FOR_LABEL && (
        <Text aria-hidden variant="bodyStrong" style={styles.label}>
          {isOnDuty ? 'On duty' : 'Off duty'}
        </Text>
      )}
      <Switch
        label="On duty"
        value={isOnDuty}
        isDisabled={startShift.isDisabled || isPending}
        onChange={(isOn) => (isOn ? startShift.execute({ venueId }) : clockOff())}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.textPrimary, 0.1),
  },
  label: { marginLeft: 6, fontSize: 14 },
}));
