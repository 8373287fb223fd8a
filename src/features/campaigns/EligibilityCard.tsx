import type { CampaignRule, EligibleGuestPage } from '@floorcall/domain/campaigns/types';
import { formatCount } from '@floorcall/domain/text/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/Skeleton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServerQuery } from '../../hooks/useFetch';
import { useIsOffline } from '../../stores/connectionStore';
import { useVenue } from '../../stores/sessionStore';
import { radii } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

const AVATAR_COUNT = 3;

function AvatarStack({ guests }: Pick<EligibleGuestPage, 'guests'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {guests.slice(0, AVATAR_COUNT).map(({ guestId, fullName }, index) => (
        <View key={guestId} style={[styles.avatar, index > 0 && styles.overlapping]}>
          <Avatar name={fullName} size={32} />
        </View>
      ))}
    </View>
  );
}

function NoCountCard({
  title,
  subtitle,
  action,
}: {
  title: string;
  subtitle: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={subtitle}
        action={action}
        leading={<IconTile icon="people-outline" />}
      />
    </ListGroup>
  );
}

/** The number of guests who meet `rule`, which follows the rule as it is edited. */
export function EligibilityCard({ rule }: { rule: CampaignRule }): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const minVisits = useDebouncedValue(rule.minVisits);
  const windowDays = useDebouncedValue(rule.windowDays);
  const { data, error, isFetching, isPlaceholderData, refetch } = useServerQuery(
    'getEligibleGuests',
    { venueId: useVenue().id, rule: { minVisits, windowDays } },
    { keepsPreviousData: true },
  );

  if (isOffline && (!data || isPlaceholderData))
    return <NoCountCard title="No count offline" subtitle="It returns when you reconnect." />;
  if (!data && error && !isFetching) {
    return (
      <NoCountCard
        title="Couldn’t count guests"
        subtitle="You can still save the campaign."
        action={<Button label="Retry" variant="secondary" isCompact onPress={() => refetch()} />}
      />
    );
  }
  if (!data) return <ListSkeleton rowCount={1} />;
  if (data.eligibleCount === 0)
    return <NoCountCard title="No guests qualify yet" subtitle="Try fewer visits or more days." />;
  return (
    <ListGroup tone="success">
      <ListRow
        title={formatCount(data.eligibleCount, 'guest qualifies', 'guests qualify')}
        subtitle={`${formatCount(data.playerAppCount, 'uses', 'use')} the player app`}
        leading={<AvatarStack guests={data.guests} />}
        isLoading={isPlaceholderData}
        onPress={() => navigation.navigate('EligibleGuests', { rule })}
      />
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { flexDirection: 'row' },
  avatar: { borderWidth: 2, borderColor: colors.surface, borderRadius: radii.pill },
  overlapping: { marginLeft: -8 },
}));
