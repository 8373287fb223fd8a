import { useNavigation } from '@react-navigation/native';

import { hideToast } from '../components/toast';
import { useConfirmationStore, type Confirmation } from '../stores/confirmationStore';

/** Returns a function that asks a question in a sheet and resolves to true if the user agrees. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const navigation = useNavigation();
  return (confirmation) =>
    new Promise((resolve) => {
      useConfirmationStore.getState().request?.resolve(false);
      useConfirmationStore.setState({ request: { confirmation, resolve } });
      // A toast would cover the confirm button.
      hideToast();
      navigation.navigate('Confirm');
    });
}
