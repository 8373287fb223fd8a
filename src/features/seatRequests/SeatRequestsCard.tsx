import { sortSeatRequests } from '@floorcall/domain/seatRequests/rules';
import { formatCount } from '@floorcall/domain/text/format';
import { preventBreaksInParts } from '@floorcall/domain/text/lineBreaks';
import { formatDuration } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { useFloorStore } from '../../stores/floorStore';

/** Renders nothing while no request is pending. */
export function SeatRequestsCard(): ReactNode {
  const navigation = useNavigation();
  const requests = useFloorStore((floor) => floor.seatRequests);
  const [oldestRequest] = sortSeatRequests(requests.values());
  if (!oldestRequest) return null;
  return (
    <ListGroup tone="info">
      <ListRow
        title={formatCount(requests.size, 'seat request')}
        subtitle={
          <LiveText
            getText={(now) =>
              preventBreaksInParts(
                `From the player app · oldest ${formatDuration(now - oldestRequest.createdAt)}`,
              )
            }
          />
        }
        leading={<IconTile icon="phone-portrait-outline" tone="info" />}
        onPress={() => navigation.navigate('SeatRequests')}
      />
    </ListGroup>
  );
}
