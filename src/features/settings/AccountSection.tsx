import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../services/services';
import { useAppearanceStore } from '../../stores/appearanceStore';
import { useHasPermission } from '../../stores/sessionStore';
import { signOutUser } from '../../stores/signOut';
import { usePushPermission } from '../notifications/usePushPermission';

import { APPEARANCE_OPTIONS } from './AppearanceSheet';

export function AccountSection(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const pushPermission = usePushPermission();
  const appearance = useAppearanceStore((state) => state.appearance);
  const isDealer = useHasPermission('deal');
  const signOut = useAction(() => signOutUser(services));

  async function confirmSignOut(): Promise<void> {
    const shiftWarning = isDealer ? ' Signing out doesn’t clock you off.' : '';
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: `This device stops getting your alerts, and you’ll need a connection to sign back in.${shiftWarning}`,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut.execute();
  }

  return (
    <>
      <SectionLabel label="Account" />
      <ListGroup>
        <ListRow
          title="Notifications"
          leading={<IconTile icon="notifications-outline" />}
          trailing={
            pushPermission && (
              <Text color="textSecondary">{pushPermission === 'granted' ? 'On' : 'Off'}</Text>
            )
          }
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          title="Appearance"
          leading={<IconTile icon="moon-outline" />}
          trailing={<Text color="textSecondary">{APPEARANCE_OPTIONS[appearance].label}</Text>}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          title="Privacy request"
          leading={<IconTile icon="shield-checkmark-outline" />}
          onPress={() => navigation.navigate('PrivacyRequest')}
        />
        <ListRow
          title="Sign out"
          leading={<IconTile icon="log-out-outline" />}
          hasChevron={false}
          isLoading={signOut.isPending}
          onPress={confirmSignOut}
        />
        <ListRow
          title="Delete account"
          titleColor="danger"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          hasChevron={false}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
