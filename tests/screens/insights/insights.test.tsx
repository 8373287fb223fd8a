import { screen, waitFor } from '@testing-library/react-native';

import { fillField, launchApp, openTab, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

/** Opens Insights as the manager of a room in which Ana has checked in and out. */
async function openInsights() {
  const room = await createRoom(remoteAccounts);
  const guestId = await room.seatNewGuest(await room.openTable(), 1);
  await room.owner.executeCommand('checkOutGuest', { venueId: room.venueId, guestId });
  const app = await launchApp(await room.addStaff('manager'));
  await openTab('Manage');
  await screen.findByText('Daily attendance');
  return app;
}

async function openRecord() {
  await pressControl(/^Attendance register/);
  await pressControl(/^Ana Ruiz, /);
}

describe('Insights', () => {
  it('gives the attendance chart a spoken summary', async () => {
    await openInsights();

    expect(
      screen.getByRole('img', { name: /^Daily attendance: 1 check-in .* Busiest: .* 1 guest$/ }),
    ).toBeOnTheScreen();
  });

  it('shows today by the hour', async () => {
    await openInsights();

    await pressControl('Today', 'radio');

    expect(await screen.findByText('Attendance by hour')).toBeOnTheScreen();
  });

  it('hands an export to the share sheet', async () => {
    const { services } = await openInsights();

    await pressControl('Export');
    await pressControl('Export daily figures');

    await waitFor(() =>
      expect(services.files.shareFile).toHaveBeenCalledWith({
        name: expect.stringMatching(/^north-room-daily-figures-.*\.csv$/),
        mimeType: 'text/csv',
        content: expect.stringContaining('Day,Check-ins'),
      }),
    );
  });
});

describe('Compare venues', () => {
  it('ranks the venues by the chosen total', async () => {
    const room = await createRoom(remoteAccounts);
    await room.openTable({ venueId: await room.createVenue({ name: 'Riverside' }) });
    await launchApp(room.owner);
    await pressControl(/^Compare venues/);

    await pressControl('Hours', 'tab');

    await screen.findByLabelText('North Room: 0 h');
    expect(screen.getAllByLabelText(/^(North Room|Riverside): /)[0]).toHaveTextContent(
      /^Riverside/,
    );
  });
});

describe('the attendance register', () => {
  it('shows a record as voided after a void', async () => {
    await openInsights();
    await openRecord();

    await pressControl('Void record');
    await fillField('Reason', 'Wrong guest');
    await pressControl('Void for good');

    expect(await screen.findByRole('button', { name: /^Ana Ruiz, .*, Voided$/ })).toBeOnTheScreen();
  });

  it('shows a record as corrected after a correction', async () => {
    await openInsights();
    await openRecord();

    await pressControl('Correct times');
    await fillField('Reason', 'Times confirmed');
    await pressControl('Save correction');

    expect(
      await screen.findByRole('button', { name: /^Ana Ruiz, .*, Corrected$/ }),
    ).toBeOnTheScreen();
  });

  it('asks for the reason of a correction', async () => {
    await openInsights();
    await openRecord();

    await pressControl('Correct times');
    await pressControl('Save correction');

    expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
  });
});

describe('the activity log', () => {
  it('shows only the chosen kind', async () => {
    await openInsights();
    await pressControl(/^Activity log/);

    await pressControl('Kind', 'checkbox');
    await pressControl('Tables', 'radio');

    expect(await screen.findByText('Alex opened T1 as Hold’em 1/2 with 9 seats')).toBeOnTheScreen();
    expect(screen.queryByText('Alex registered Ana Ruiz')).toBeNull();
  });

  it('shows every entry again after its filters are cleared', async () => {
    await openInsights();
    await pressControl(/^Activity log/);
    await pressControl('Kind', 'checkbox');
    await pressControl('Dealers', 'radio');

    await pressControl('Clear filters');

    expect(await screen.findByText('Alex registered Ana Ruiz')).toBeOnTheScreen();
  });

  it('shows only the chosen day', async () => {
    await openInsights();
    await pressControl(/^Activity log/);
    await pressControl('Day', 'checkbox');
    await screen.findByText('Alex registered Ana Ruiz');

    await pressControl('Previous day');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });

  it('exports the chosen day', async () => {
    const { services } = await openInsights();
    await pressControl(/^Activity log/);
    await pressControl('Day', 'checkbox');

    await pressControl('Export the log');
    await pressControl(/, \d{4}$/);

    await waitFor(() => expect(services.files.shareFile).toHaveBeenCalled());
    expect(services.files.shareFile.mock.lastCall[0].content).toContain('Alex registered Ana Ruiz');
  });
});
