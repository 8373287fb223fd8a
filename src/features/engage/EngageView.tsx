import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { VenueHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useIsWritable } from '../../hooks/useIsWritable';
import { CampaignLists } from '../campaigns/CampaignLists';
import { EventLists } from '../events/EventLists';

const KINDS = {
  events: {
    label: 'Events',
    icon: 'calendar-outline',
    createLabel: 'New event',
    editorRoute: 'EventEditor',
    Lists: EventLists,
  },
  campaigns: {
    label: 'Campaigns',
    icon: 'megaphone-outline',
    createLabel: 'New campaign',
    editorRoute: 'CampaignEditor',
    Lists: CampaignLists,
  },
} as const;

type Kind = (typeof KINDS)[keyof typeof KINDS];

export function EngageView({ switcher }: { switcher: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [selectedKind, setSelectedKind] = useState<Kind>(KINDS.events);
  const createAction = {
    label: selectedKind.createLabel,
    icon: 'add',
    isDisabled: !useIsWritable(),
    onPress: () => navigation.navigate(selectedKind.editorRoute),
  } as const;

  return (
    <Screen
      header={
        <VenueHeader title="Manage" actions={<IconButton variant="primary" {...createAction} />} />
      }
    >
      {switcher}
      <ChipRow>
        {Object.values(KINDS).map((kind) => (
          <Chip
            key={kind.label}
            label={kind.label}
            icon={kind.icon}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </ChipRow>
      <ScreenScrollView key={selectedKind.label}>
        <selectedKind.Lists createAction={createAction} />
      </ScreenScrollView>
    </Screen>
  );
}
