import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Closes the sheet once `subject` is undefined, as when another device has closed its table.
 * Returns the last defined value, so that the sheet keeps its content while it fades out.
 */
export function useSheetSubject<Subject extends object>(
  subject: Subject | undefined,
): Subject | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [lastSubject, setLastSubject] = useState(subject);
  if (subject && subject !== lastSubject) setLastSubject(subject);

  useEffect(() => {
    if (subject) return;
    const routes = navigation.getState()?.routes ?? [];
    const index = routes.findIndex((route) => route.key === key);
    // A confirmation above the sheet closes too, since iOS cannot dismiss a modal that is under another.
    if (index >= 0) navigation.dispatch(StackActions.pop(routes.length - index));
  }, [subject, navigation, key]);

  return subject ?? lastSubject;
}
