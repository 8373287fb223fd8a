import { getFullName } from '@floorcall/domain/guests/rules';
import { matchesWordPrefixes } from '@floorcall/domain/text/normalize';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { useFloorStore } from '../../stores/floorStore';

import { EntryRow } from './EntryRow';

interface MatchingEntriesProps {
  entries: readonly WaitlistEntry[];
  query: string;
  maxCount: number;
}

/** The entries whose guest matches `query`, each with its number on the whole list. */
export function MatchingEntries({ entries, query, maxCount }: MatchingEntriesProps): ReactNode {
  const guests = useFloorStore((floor) => floor.guests);
  const matches = [...entries.entries()].filter(([, entry]) => {
    const guest = guests.get(entry.guestId);
    return guest && matchesWordPrefixes(`${getFullName(guest)} ${guest.memberNo}`, query);
  });
  if (matches.length === 0) {
    return (
      <EmptyState
        picture="search-outline"
        tone="textSecondary"
        title="Nobody on this list matches"
        message="Check the spelling, or look at another game’s list."
      />
    );
  }
  return (
    <>
      <ListGroup>
        {matches.slice(0, maxCount).map(([index, entry]) => (
          <EntryRow key={entry.id} entry={entry} index={index} />
        ))}
      </ListGroup>
      {matches.length > maxCount && (
        <Notice tone="info" message={`${matches.length} names match. Type more to narrow them.`} />
      )}
    </>
  );
}
