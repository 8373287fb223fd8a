import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createVenueQuery } from '../../../src/services/database';
import { createCampaign, createEvent } from '../../support/engage';
import { fillField, launchApp, openTab, pressControl, remoteAccounts } from '../../support/phone';
import { pickDateTime } from '../../support/pickDateTime';
import { createRoom, type Room } from '../../support/room';

async function openEngage(room: Room, kind: 'Events' | 'Campaigns') {
  await launchApp(await room.addStaff('manager'));
  await openTab('Manage');
  await pressControl('Engage', 'tab');
  await pressControl(kind, 'radio');
}

describe('events', () => {
  it('publishes the picked date and time on the clock of the venue', async () => {
    const room = await createRoom(remoteAccounts, { timeZone: 'Asia/Tokyo' });
    await openEngage(room, 'Events');

    await pressControl('New event');
    await fillField('Title', 'Deepstack');
    await pickDateTime('Start date', new Date(2099, 2, 14), 'Mar 14, 2099');
    await pickDateTime('Start time', new Date(2099, 2, 14, 20, 30), '8:30 PM');
    await pressControl('Publish');

    await screen.findByText('Event published');
    expect(await room.owner.database.fetch(createVenueQuery(room.venueId, 'events'))).toMatchObject(
      [{ status: 'published', startsAt: Date.parse('2099-03-14T20:30:00+09:00') }],
    );
  });

  it('explains an end that is before the start', async () => {
    await openEngage(await createRoom(remoteAccounts), 'Events');

    await pressControl('New event');
    await pickDateTime('End time', new Date(2099, 2, 14, 18, 0), '6:00 PM');

    expect(await screen.findByText('Choose an end after the start.')).toBeOnTheScreen();
  });

  it('repeats the schedule’s error beside the buttons when publishing is refused', async () => {
    await openEngage(await createRoom(remoteAccounts), 'Events');
    await pressControl('New event');
    await fillField('Title', 'Deepstack');
    await pickDateTime('End time', new Date(2099, 2, 14, 18, 0), '6:00 PM');

    await pressControl('Publish');

    await waitFor(() =>
      expect(screen.getAllByText('Choose an end after the start.')).toHaveLength(2),
    );
  });

  it('lists an event on the clock of the venue', async () => {
    const room = await createRoom(remoteAccounts, { timeZone: 'Asia/Tokyo' });
    await createEvent(room, { startsAt: '2099-03-14T20:00:00Z', endsAt: '2099-03-14T23:00:00Z' });

    await openEngage(room, 'Events');

    expect(await screen.findByText('Sun, Mar 15 · 5:00 AM')).toBeOnTheScreen();
  });

  it('lists a republished event under its new title', async () => {
    const room = await createRoom(remoteAccounts);
    await createEvent(room, { shouldPublish: true });
    await openEngage(room, 'Events');

    await pressControl(/Deepstack/);
    await fillField('Title', 'Turbo');
    await pressControl('Save and republish');

    expect(await screen.findByRole('button', { name: /Turbo/ })).toBeOnTheScreen();
  });

  it('saves a duplicate as a second event', async () => {
    const room = await createRoom(remoteAccounts);
    await createEvent(room, { shouldPublish: true });
    await openEngage(room, 'Events');

    await pressControl(/Deepstack/);
    await pressControl(/Duplicate/);
    await pressControl('Save draft');

    await screen.findByText('Drafts');
    expect(screen.getAllByText('Deepstack')).toHaveLength(2);
  });

  it('lists a cancelled event as cancelled', async () => {
    const room = await createRoom(remoteAccounts);
    await createEvent(room, { shouldPublish: true });
    await openEngage(room, 'Events');

    await pressControl(/Deepstack/);
    await pressControl(/Cancel event/);
    fireEvent.press(await screen.findByLabelText('Cancel event'));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('campaigns', () => {
  it('names a refused phrase while it is typed', async () => {
    await openEngage(await createRoom(remoteAccounts), 'Campaigns');

    await pressControl('New campaign');
    await fillField('Message', 'Get your Free-Bet tonight');

    expect(await screen.findByText(/^Remove “free bet”/)).toBeOnTheScreen();
  });

  it('counts the qualifying guests again when the rule changes', async () => {
    const room = await createRoom(remoteAccounts);
    await room.seatNewGuest(await room.openTable(), 1);
    await createCampaign(room, { rule: { minVisits: 2, windowDays: 30 }, shouldPublish: true });
    await openEngage(room, 'Campaigns');
    await pressControl(/Regulars’ night/);
    await screen.findByText('No guests qualify yet');

    await pressControl('Decrease Visits, at least');

    expect(await screen.findByText('1 guest qualifies')).toBeOnTheScreen();
  });

  it('asks before discarding a changed rule', async () => {
    await openEngage(await createRoom(remoteAccounts), 'Campaigns');
    await pressControl('New campaign');
    await pressControl('90 days', 'radio');

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('publishes a draft from the list', async () => {
    const room = await createRoom(remoteAccounts);
    await createCampaign(room);
    await openEngage(room, 'Campaigns');

    await pressControl('Publish Regulars’ night');
    await pressControl('Publish');

    expect(await screen.findByText('Live and upcoming')).toBeOnTheScreen();
  });
});
