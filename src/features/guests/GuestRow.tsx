import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';

import { getGuestStatus } from './guestStatus';

/** Under this width at the default text size, an avatar and a button leave the name no room. */
const MIN_WIDTH_WITH_ACTION = 350;

interface GuestRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  guest: Guest;
}

/** A guest's name, member number and whereabouts. */
export function GuestRow({ guest, ...rowProps }: GuestRowProps): ReactNode {
  const name = getFullName(guest);
  const status = getGuestStatus(guest, useVenue().timeZone, getServerTime());
  const { width, fontScale } = useWindowDimensions();
  const isCrowded = rowProps.action !== undefined && width / fontScale < MIN_WIDTH_WITH_ACTION;
  return (
    <ListRow
      title={name}
      leading={!isCrowded && <Avatar name={name} />}
      accessibilityLabel={`${name}, member ${guest.memberNo}, ${status.label}`}
      subtitle={
        <>
          {`#${guest.memberNo} · `}
          <Text
            variant={status.tone ? 'captionStrong' : 'caption'}
            color={status.tone ?? 'textSecondary'}
          >
            {status.label}
          </Text>
        </>
      }
      {...rowProps}
    />
  );
}
