import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { getAge } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getCalendarDate } from '@floorcall/domain/time/calendar';
import { formatCalendarDate } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServerQuery } from '../../hooks/useFetch';
import { useNow } from '../../hooks/useNow';
import { useIsOffline } from '../../stores/connectionStore';
import { useVenue } from '../../stores/sessionStore';
import { UnlinkPlayerButton } from '../seatRequests/UnlinkPlayerButton';

export function GuestDetails({ guest }: { guest: Guest }): ReactNode {
  const { timeZone } = useVenue();
  const today = useNow((now) => getCalendarDate(now, timeZone));
  const { phone, birthDate, playerAppUserId } = guest;
  if (!phone && !birthDate && !playerAppUserId) return null;
  return (
    <>
      <SectionLabel label="Details" />
      <ListGroup>
        {phone !== null && (
          <ListRow title={phone} subtitle="Phone" leading={<IconTile icon="call-outline" />} />
        )}
        {birthDate !== null && (
          <ListRow
            title={formatCalendarDate(birthDate)}
            subtitle={`Birth date · age ${getAge(birthDate, today)}`}
            leading={<IconTile icon="calendar-outline" />}
          />
        )}
        {playerAppUserId !== null && (
          <ListRow
            title="Uses the player app"
            subtitle="Linked to this guest"
            leading={<IconTile icon="phone-portrait-outline" tone="info" />}
            action={<UnlinkPlayerButton guest={guest} />}
          />
        )}
      </ListGroup>
    </>
  );
}

function NoteText({ guest }: { guest: Guest }): ReactNode {
  const isOffline = useIsOffline();
  const { data, error, isFetching, refetch } = useServerQuery('getGuestNote', {
    venueId: guest.venueId,
    guestId: guest.id,
  });
  if (data) return <Text selectable>{data.privateNote}</Text>;
  if (isOffline) return <Text color="textSecondary">The note loads when you reconnect.</Text>;
  if (error && !isFetching) {
    return (
      <>
        <Text color="danger">{getErrorMessage(error)}</Text>
        <Button label="Retry" icon="refresh" variant="secondary" isCompact onPress={refetch} />
      </>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width="80%" height={20} />
    </Skeleton>
  );
}

export function PrivateNote({ guest }: { guest: Guest }): ReactNode {
  if (!guest.hasPrivateNote) return null;
  return (
    <>
      <SectionLabel label="Private note" />
      <Card>
        <NoteText guest={guest} />
      </Card>
    </>
  );
}
