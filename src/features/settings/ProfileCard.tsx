import { ROLE_LABELS } from '@floorcall/domain/memberships/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { selectCurrentMembership, useAccess, useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';

export function ProfileCard({ onPress }: { onPress: () => void }): ReactNode {
  const { profile, memberships, organizations } = useAccess();
  const membership = useSessionStore(selectCurrentMembership) ?? memberships[0];
  const organization = organizations.find(({ id }) => id === membership?.organizationId);
  return (
    <Card
      accessibilityLabel={`${profile.displayName}, edit profile`}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar name={profile.displayName} size={56} />
      <View style={styles.texts}>
        <Text variant="headline">{profile.displayName}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {profile.email}
        </Text>
        {membership && organization && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {ROLE_LABELS[membership.role]} · {organization.name}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  texts: { flex: 1 },
});
