import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/services';
import { requestPushPermission } from '../../stores/pushRegistration';
import { spacing } from '../../theme/layout';

import { usePushPermission } from './usePushPermission';

const MESSAGES_BY_PERMISSION = {
  granted: 'You’re alerted even when Floorcall is closed or your phone is locked.',
  undetermined:
    'Turn them on to be alerted when Floorcall is closed. Requests still show in the app.',
  denied:
    'Allow Floorcall’s notifications in your phone’s settings. Requests still show in the app.',
};

/** The state of the system's permission, and the way to change it. */
export function PermissionCard(): ReactNode {
  const { pushGateway } = useServices();
  const permission = usePushPermission();
  const requestPermission = useAction(() => requestPushPermission(pushGateway));
  const openSettings = useAction(() => Linking.openSettings());
  if (permission === null) {
    return (
      <Skeleton>
        <SkeletonBlock height={148} />
      </Skeleton>
    );
  }

  const isGranted = permission === 'granted';
  return (
    <Card tone={isGranted ? undefined : 'warning'}>
      <View style={styles.row}>
        <IconTile
          icon={isGranted ? 'notifications' : 'notifications-off'}
          tone={isGranted ? 'success' : 'warning'}
          size={48}
        />
        <View accessible style={styles.texts}>
          <Text variant="headline">
            {isGranted ? 'Notifications are on' : 'Notifications are off'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {MESSAGES_BY_PERMISSION[permission]}
          </Text>
        </View>
      </View>
      {permission === 'undetermined' ? (
        <Button
          label="Turn on notifications"
          isCompact
          isLoading={requestPermission.isPending}
          onPress={() => requestPermission.execute()}
        />
      ) : (
        <Button
          label="Open phone settings"
          icon="open-outline"
          variant={isGranted ? 'secondary' : 'primary'}
          isCompact
          onPress={() => openSettings.execute()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
