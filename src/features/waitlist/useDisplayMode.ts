import { hideToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../services/services';
import { selectVenue, useSessionStore, useVenue } from '../../stores/sessionStore';
import { signOutUser } from '../../stores/signOut';

/** Returns a function that asks, then turns this device into the lobby board. */
export function useOpenDisplay(): () => Promise<void> {
  const requestConfirmation = useConfirm();
  const venueId = useVenue().id;
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Show the lobby board?',
      message:
        'This device will show the lists to the room, with first names and last initials. It stays awake and returns to the board after a restart. Leaving the board signs you out.',
      confirmLabel: 'Show the board',
    });
    if (!isConfirmed) return;
    hideToast();
    selectVenue(venueId);
    useSessionStore.setState({ isDisplayMode: true });
  };
}

/** The board stands in public, so the only way out is signing out. */
export function useLeaveDisplay(): () => Promise<unknown> {
  const requestConfirmation = useConfirm();
  const services = useServices();
  const signOut = useAction(() => signOutUser(services));
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave the lobby board?',
      message: 'This signs out of Floorcall on this device.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await signOut.execute();
  };
}
