import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFloorStore } from '../stores/floorStore';
import { useVenue } from '../stores/sessionStore';
import { sizes, spacing } from '../theme/layout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderProps {
  title: string;
  /** Buttons at the header's end. */
  actions?: ReactNode;
}

/** For a pushed screen: a back button, then the title. */
export function BackHeader({
  title,
  subtitle,
  actions,
}: HeaderProps & { subtitle?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={[styles.titles, styles.indented]}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

interface HomeHeaderProps extends HeaderProps {
  /** The organization or venue, above the title. */
  scopeName: string;
  onPressScope?: () => void;
}

/** For a top-level screen: a large title, and the profile button that opens Settings. */
export function HomeHeader({
  title,
  actions,
  scopeName,
  onPressScope,
}: HomeHeaderProps): ReactNode {
  const navigation = useNavigation();
  const scopeText = (
    <Text variant="captionStrong" color="textSecondary" numberOfLines={1} style={styles.scopeName}>
      {scopeName}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {onPressScope ? (
          <Touchable
            aria-label={`${scopeName}, switch venue`}
            onPress={onPressScope}
            style={styles.scopeButton}
          >
            {scopeText}
            <Icon name="chevron-down" size={14} color="textSecondary" />
          </Touchable>
        ) : (
          scopeText
        )}
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.largeTitle}
        >
          {title}
        </Text>
      </View>
      {actions}
      <IconButton
        icon="person-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

/** The HomeHeader of the current venue, whose name opens the venue switcher. */
export function VenueHeader({ title, actions }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const venue = useVenue();
  const isDenied = useFloorStore((floor) => floor.status === 'denied');
  return (
    <>
      <HomeHeader
        title={title}
        actions={!isDenied && actions}
        scopeName={venue.name}
        onPressScope={() => navigation.navigate('VenueSwitcher')}
      />
      {!venue.active && (
        <Notice
          tone="warning"
          icon="pause-circle"
          title="This venue is deactivated"
          message="It takes no floor changes until an owner reactivates it."
        />
      )}
    </>
  );
}

const SCOPE_OVERLAP = 26;

const styles = StyleSheet.create({
  header: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  indented: { marginLeft: spacing.xs },
  // The button extends under the title, which gives one line of text a full touch target.
  scopeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: SCOPE_OVERLAP,
    marginBottom: -SCOPE_OVERLAP,
    zIndex: 1,
  },
  scopeName: { flexShrink: 1 },
  largeTitle: { alignSelf: 'stretch' },
});
