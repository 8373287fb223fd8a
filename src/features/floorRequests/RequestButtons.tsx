import { findRepeatedRequest } from '@floorcall/domain/floorRequests/rules';
import { FLOOR_REQUEST_LABELS, type FloorRequestType } from '@floorcall/domain/floorRequests/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { useCommand } from '../../hooks/useCommand';
import { useVenue } from '../../stores/sessionStore';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles, useColors } from '../../theme/useTheme';

import { REQUEST_ICONS } from './requestIcons';
import { useOwnRequests } from './useOwnRequests';

const TILE_TYPES = ['playerChange', 'chips', 'break', 'other'] as const;
/** These open a form, since the floor needs more than the type. One tap sends the others. */
const FORM_TYPES: readonly FloorRequestType[] = ['playerChange', 'other'];

interface RequestControl {
  onPress: () => Promise<void>;
  isLoading: boolean;
  isDisabled: boolean;
}

function useRequestControl(type: FloorRequestType, tableId: string): RequestControl {
  const navigation = useNavigation();
  const venueId = useVenue().id;
  const requests = useOwnRequests();
  const createRequest = useCommand('createFloorRequest');

  async function raiseRequest(): Promise<void> {
    if (FORM_TYPES.includes(type)) {
      navigation.navigate('RequestForm', { type });
    } else if (findRepeatedRequest([...requests.values()], { type, tableId, seatNo: null })) {
      showToast({ message: 'The floor already has this request', tone: 'info' });
    } else if (await createRequest.execute({ venueId, type })) {
      showToast({ message: 'Sent to the floor' });
    }
  }

  return { onPress: raiseRequest, ...createRequest.buttonProps };
}

function RequestTile({ type, tableId }: { type: FloorRequestType; tableId: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { onPress, isLoading, isDisabled } = useRequestControl(type, tableId);
  return (
    <Touchable
      aria-label={FLOOR_REQUEST_LABELS[type]}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.tileIcon}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.textPrimary} />
        ) : (
          <Icon name={REQUEST_ICONS[type].icon} size={22} />
        )}
      </View>
      <Text variant="badge" isCentered maxFontSizeMultiplier={1.2}>
        {FLOOR_REQUEST_LABELS[type]}
      </Text>
    </Touchable>
  );
}

export function RequestTiles({ tableId }: { tableId: string }): ReactNode {
  return (
    <View style={useStyles().tiles}>
      {TILE_TYPES.map((type) => (
        <RequestTile key={type} type={type} tableId={tableId} />
      ))}
    </View>
  );
}

interface RequestButtonsProps {
  tableId: string;
  /** One row, whose first button opens the other types and the sent requests in a sheet. */
  isCompact: boolean;
}

export function RequestButtons({ tableId, isCompact }: RequestButtonsProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const requestCount = useOwnRequests().size;
  const callFloorProps = {
    label: FLOOR_REQUEST_LABELS.callFloor,
    icon: REQUEST_ICONS.callFloor.icon,
    ...useRequestControl('callFloor', tableId),
  };

  if (isCompact) {
    return (
      <ButtonRow>
        <Button
          label={requestCount > 0 ? `Requests · ${requestCount}` : 'Requests'}
          variant="secondary"
          onPress={() => navigation.navigate('OwnRequests')}
        />
        <Button {...callFloorProps} />
      </ButtonRow>
    );
  }
  return (
    <>
      <RequestTiles tableId={tableId} />
      <Button {...callFloorProps} style={styles.callButton} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 62,
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
    alignItems: 'center',
    gap: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tileIcon: { height: 24, justifyContent: 'center' },
  callButton: { minHeight: 62, borderRadius: radii.card },
}));
