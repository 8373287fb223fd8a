import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';

import { getGuestStatus } from './guestStatus';
import { Avatar } from '../../components/Avatar';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';

interface GuestRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  guest: Guest;
}

/** A guest's name, member number and whereabouts. */
export function GuestRow({ guest, ...rowProps }: GuestRowProps): ReactNode {
  const name = getFullName(guest);
  const status = getGuestStatus(guest, useVenue().timeZone, getServerTime());
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} />}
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
