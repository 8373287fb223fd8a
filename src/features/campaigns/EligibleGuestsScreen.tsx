import { formatCampaignRule } from '@floorcall/domain/campaigns/rules';
import type { EligibleGuest, GuestVisitCount } from '@floorcall/domain/campaigns/types';
import { formatCount } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePagedFetch } from '../../hooks/useFetch';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useVenue } from '../../stores/sessionStore';

export function EligibleGuestsScreen({
  navigation,
  route,
}: RouteProps<'EligibleGuests'>): ReactNode {
  const { rule } = route.params;
  const { api } = useServices();
  const venueId = useVenue().id;
  const result = usePagedFetch<EligibleGuest, GuestVisitCount>(
    ['eligibleGuestPages', venueId, rule],
    async (cursor) => {
      const page = await api.executeQuery('getEligibleGuests', { venueId, rule, cursor });
      return { items: page.guests, nextCursor: page.nextCursor };
    },
  );

  return (
    <Screen header={<BackHeader title="Who qualifies" subtitle={formatCampaignRule(rule)} />}>
      <PagedList
        result={result}
        getKey={(guest) => guest.guestId}
        renderRow={({ guestId, fullName, memberNo, hasPlayerApp, visitCount }) => (
          <ListRow
            title={fullName}
            subtitle={
              <>
                #{memberNo}
                {hasPlayerApp && ' · '}
                {hasPlayerApp && (
                  <Text variant="captionStrong" color="info">
                    Player&nbsp;app
                  </Text>
                )}
              </>
            }
            leading={<Avatar name={fullName} />}
            trailing={<Badge tone="success" label={formatCount(visitCount, 'visit')} />}
            onPress={() => navigation.navigate('GuestProfile', { guestId })}
          />
        )}
        emptyState={
          <EmptyState
            picture="people-outline"
            title="No guests qualify yet"
            message="Go back and try fewer visits or more days."
          />
        }
      />
    </Screen>
  );
}
