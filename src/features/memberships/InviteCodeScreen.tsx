import {
  createInviteMessage,
  formatRoleWithArticle,
  getInviteLink,
  INVITE_LIFETIME_DAYS,
} from '@floorcall/domain/memberships/invites';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useAccess } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';

import { insertEmailBreaks } from './emailBreaks';
import { useOrganizationName } from './useTeam';

export function InviteCodeScreen({ route }: RouteProps<'InviteCode'>): ReactNode {
  const { inviteCode, email, role, isReissued } = route.params;
  const { files } = useServices();
  const closeScreen = useClose();
  const organizationName = useOrganizationName();
  const inviterName = useAccess().profile.displayName;
  const message = createInviteMessage({ inviteCode, email, role, organizationName, inviterName });
  const shareInvite = useAction(() => files.shareText(message.body));
  const mailInvite = useAction(async () => {
    const hasMailComposer = await files.composeMail({ recipient: email, ...message });
    if (!hasMailComposer) await files.shareText(message.body);
  });

  return (
    <Screen
      header={<BackHeader title="Send the invite" subtitle={organizationName} />}
      footer={
        <>
          <Button
            label="Send by email"
            icon="mail"
            isLoading={mailInvite.isPending}
            onPress={() => mailInvite.execute()}
          />
          <ButtonRow>
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              isLoading={shareInvite.isPending}
              onPress={() => shareInvite.execute()}
            />
            <Button label="Done" variant="secondary" onPress={closeScreen} />
          </ButtonRow>
        </>
      }
    >
      <ScreenScrollView>
        <View style={styles.content}>
          <View style={styles.summary}>
            <IconTile icon="mail-open-outline" tone="success" size={56} />
            <Text variant="headline" isCentered style={styles.email}>
              {insertEmailBreaks(email)}
            </Text>
            <Text color="textSecondary" isCentered>
              joins as {formatRoleWithArticle(role)} with this code.
            </Text>
            {isReissued && (
              <Text color="warning" isCentered>
                The earlier code no longer works.
              </Text>
            )}
          </View>
          <Card tone="accent" style={styles.codeCard}>
            <Text testID="invite-code" variant="headline" isCentered selectable style={styles.code}>
              {inviteCode}
            </Text>
            <Text variant="caption" color="textSecondary" isCentered selectable>
              {getInviteLink(inviteCode)}
            </Text>
            <Badge icon="time-outline" label={`Works once, for ${INVITE_LIFETIME_DAYS} days`} />
          </Card>
          <Text variant="caption" color="textSecondary" isCentered>
            Send it now: the code is shown only here. If it’s lost, Resend makes a new one.
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  summary: { alignItems: 'center' },
  email: { marginTop: spacing.md, maxWidth: '100%' },
  code: { fontSize: 20, lineHeight: 26 },
  codeCard: { alignItems: 'center', paddingVertical: 20, paddingHorizontal: spacing.sm },
});
