import { needsReview } from '@floorcall/domain/insights/amendments';
import type { RegisterRecord } from '@floorcall/domain/insights/types';
import { formatNumber } from '@floorcall/domain/text/format';
import { matchesWordPrefixes } from '@floorcall/domain/text/normalize';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/PagedList';
import { ScreenScrollView } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useVenue } from '../../../stores/sessionStore';

import { RegisterRow } from './RegisterRow';

interface RecordFilter {
  label: string;
  matches: (record: RegisterRecord) => boolean;
}

const ALL_RECORDS: RecordFilter = { label: 'All', matches: () => true };
const RECORD_FILTERS: RecordFilter[] = [
  ALL_RECORDS,
  { label: 'Flagged', matches: needsReview },
  { label: 'Amended', matches: (record) => record.amendment !== null },
];

export function RegisterList({ records }: { records: RegisterRecord[] }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useVenue();
  const [filter, setFilter] = useState(ALL_RECORDS);
  const [query, setQuery] = useState('');
  if (records.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          picture="book-outline"
          title="No check-ins on this day"
          message="A day runs from 6 AM to 6 AM. Use the arrows to see another."
        />
      </ScreenScrollView>
    );
  }

  const visibleRecords = records
    .filter(filter.matches)
    .filter(({ guestName, memberNo }) => matchesWordPrefixes(`${guestName} ${memberNo}`, query));
  return (
    <>
      <SearchField label="Name or member number" value={query} onChange={setQuery} />
      <ChipRow>
        {RECORD_FILTERS.map((option) => (
          <Chip
            key={option.label}
            label={`${option.label} · ${formatNumber(records.filter(option.matches).length)}`}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <GroupedList
        items={visibleRecords}
        getKey={(record) => record.id}
        renderRow={(record) => (
          <RegisterRow
            record={record}
            timeZone={timeZone}
            onPress={() => navigation.navigate('AttendanceRecord', { record })}
          />
        )}
        emptyState={
          <EmptyState
            picture="search-outline"
            tone="textSecondary"
            title="No record matches"
            message="Change the search or the filter."
          />
        }
      />
    </>
  );
}
