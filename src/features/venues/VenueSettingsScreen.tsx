import { VENUE_SETTING_RANGES } from '@floorcall/domain/venues/rules';
import type { VenueSettings } from '@floorcall/domain/venues/types';
import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useClose } from '../../components/Sheet';
import { StepperRow } from '../../components/StepperRow';
import { Switch } from '../../components/Switch';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RouteProps } from '../../navigation/routes';
import { useHasPermission, useVenue } from '../../stores/sessionStore';

import { formatTimeZone } from './timeZones';
import { useShareVenueId } from './useShareVenueId';

const TIMER_STEP_MINUTES = 5;

function VenueIdRow(): ReactNode {
  const venue = useVenue();
  const shareVenueId = useShareVenueId();
  return (
    <ListRow
      title="Venue ID"
      subtitle={venue.id}
      action={
        <IconButton
          icon="share-outline"
          label="Share venue ID"
          onPress={() => shareVenueId.execute(venue)}
        />
      }
    />
  );
}

export function VenueSettingsScreen({ navigation }: RouteProps<'VenueSettings'>): ReactNode {
  const venue = useVenue();
  const closeScreen = useClose();
  const canEditVenue = useHasPermission('ownVenue');
  const updateSettings = useCommand('updateVenueSettings', { errorDisplay: 'inline' });
  // Only the changed fields are held and sent, so that another manager's changes survive.
  const [changes, setChanges] = useState<Partial<VenueSettings>>({});
  const settings = { ...venue.settings, ...changes };
  const hasChanges = !shallow(settings, venue.settings);
  const { allowLeaving } = useDiscardGuard(hasChanges);

  async function saveSettings(): Promise<void> {
    if (!(await updateSettings.execute({ venueId: venue.id, settings: changes }))) return;
    allowLeaving();
    closeScreen();
    showToast({ message: 'House settings saved' });
  }

  function renderStepper(
    name: keyof typeof VENUE_SETTING_RANGES,
    texts: { title: string; subtitle: string },
    step = 1,
  ): ReactNode {
    return (
      <StepperRow
        {...texts}
        {...VENUE_SETTING_RANGES[name]}
        step={step}
        value={settings[name]}
        onChange={(value) => setChanges({ ...changes, [name]: value })}
      />
    );
  }

  return (
    <Screen
      header={<BackHeader title="House settings" subtitle={venue.name} />}
      footer={
        <>
          <Notice message={updateSettings.errorMessage} />
          <Button
            label="Save changes"
            isLoading={updateSettings.isPending}
            isDisabled={updateSettings.isDisabled || !hasChanges}
            onPress={saveSettings}
          />
        </>
      }
    >
      <ScreenScrollView>
        <SectionLabel label="Timers, in minutes" />
        <ListGroup>
          {renderStepper(
            'breakWarningMinutes',
            { title: 'Player break', subtitle: 'Until the timer warns' },
            TIMER_STEP_MINUTES,
          )}
          {renderStepper(
            'arrivalTimeoutMinutes',
            { title: 'Call-in', subtitle: 'Until marked overdue' },
            TIMER_STEP_MINUTES,
          )}
          {renderStepper(
            'assignmentDurationMinutes',
            { title: 'Dealer down', subtitle: 'Until the next push' },
            TIMER_STEP_MINUTES,
          )}
        </ListGroup>
        <SectionLabel label="House rules" />
        <ListGroup>
          {renderStepper('minEntriesToStartGame', {
            title: 'Start a game',
            subtitle: 'Names needed on a list',
          })}
          {renderStepper('minimumAge', { title: 'Minimum age', subtitle: 'Never under 18' })}
        </ListGroup>
        <SectionLabel label="Player app" />
        <ListGroup>
          <ListRow
            title="List this venue"
            subtitle={
              settings.isListed
                ? 'Players can find it by name or address'
                : 'Players reach it only with its ID'
            }
            action={
              <Switch
                label="List this venue"
                value={settings.isListed}
                onChange={(isListed) => setChanges({ ...changes, isListed })}
              />
            }
          />
          <VenueIdRow />
        </ListGroup>
        {canEditVenue && (
          <ListGroup>
            <ListRow
              title="Name, address and time zone"
              subtitle={formatTimeZone(venue.timeZone)}
              onPress={() =>
                navigation.navigate('VenueForm', {
                  organizationId: venue.organizationId,
                  venueId: venue.id,
                })
              }
            />
          </ListGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
