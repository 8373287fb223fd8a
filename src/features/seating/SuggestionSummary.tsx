import { getGivenName } from '@floorcall/domain/dealers/rules';
import type { SeatingSuggestion } from '@floorcall/domain/seating/suggestions';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { ActionOptions } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { spacing } from '../../theme/layout';

import { EntryWaitText } from './EntryWaitText';
import { useSuggestion } from './useSuggestion';

/** With less room for the text, the buttons go on a line of their own. */
const MIN_TEXT_WIDTH = 150;

interface SuggestionSummaryProps extends ActionOptions {
  suggestion: SeatingSuggestion;
  /** Leads the line that names the seat. */
  prefix?: string;
}

/** A suggestion with its seat and game, and the buttons that call and seat the guest. */
export function SuggestionSummary({
  suggestion,
  prefix,
  errorDisplay,
}: SuggestionSummaryProps): ReactNode {
  const details = useSuggestion(suggestion, { errorDisplay });
  const callEntry = useCommand('callWaitlistEntry', { errorDisplay });
  const { fontScale } = useWindowDimensions();
  if (!details) return null;
  const { guestName, seatText, gameText, entry, moveText, seatButtonProps } = details;

  async function callGuest(): Promise<void> {
    if (entry && (await callEntry.execute({ venueId: entry.venueId, entryId: entry.id })))
      showToast({ message: `${getGivenName(guestName)} called for ${gameText}` });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View accessible style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="label" color="success">
            {prefix ? `${prefix} · ${seatText}` : seatText}
          </Text>
          <Text variant="headline" numberOfLines={2}>
            {guestName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {gameText} · {entry ? <EntryWaitText entry={entry} /> : moveText}
          </Text>
        </View>
        <View style={styles.buttons}>
          {entry?.status === 'waiting' && (
            <Button
              label="Call"
              accessibilityLabel={`Call ${guestName}`}
              variant="secondary"
              isCompact
              onPress={callGuest}
              style={styles.button}
              {...callEntry.buttonProps}
            />
          )}
          <Button {...seatButtonProps} style={styles.button} />
        </View>
      </View>
      {errorDisplay === 'inline' && (
        <Notice message={details.errorMessage ?? callEntry.errorMessage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1000 },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 },
});
