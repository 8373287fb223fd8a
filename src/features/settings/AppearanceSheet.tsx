import type { ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAppearanceStore, type Appearance } from '../../stores/appearanceStore';

export const APPEARANCE_OPTIONS: Record<
  Appearance,
  { label: string; description: string; icon: IconName }
> = {
  system: { label: 'System', description: 'Follows your phone', icon: 'phone-portrait-outline' },
  dark: { label: 'Dark', description: 'Easy on the eyes in a dim room', icon: 'moon-outline' },
  light: { label: 'Light', description: 'Clearest in daylight', icon: 'sunny-outline' },
};

const APPEARANCES = Object.keys(APPEARANCE_OPTIONS) as Appearance[];

export function AppearanceSheet(): ReactNode {
  const selectedAppearance = useAppearanceStore((state) => state.appearance);
  return (
    <Sheet title="Appearance" subtitle="For this device">
      <ListGroup>
        {APPEARANCES.map((appearance) => {
          const { label, description, icon } = APPEARANCE_OPTIONS[appearance];
          const isSelected = appearance === selectedAppearance;
          return (
            <ListRow
              key={appearance}
              title={label}
              subtitle={description}
              leading={<IconTile icon={icon} tone={isSelected ? 'accent' : 'textSecondary'} />}
              isSelected={isSelected}
              onPress={() => useAppearanceStore.setState({ appearance })}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
