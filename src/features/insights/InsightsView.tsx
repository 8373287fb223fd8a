import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { VenueHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useServerQuery } from '../../hooks/useFetch';
import { useVenue } from '../../stores/sessionStore';

import { BusiestHoursCard, TablesCard, WaitsCard } from './cards/FloorCards';
import { FrequentGuestsCard, GuestMixCard } from './cards/GuestCards';
import { DealersCard, RequestsCard } from './cards/StaffCards';
import { AttendanceCard, AverageTiles, GameHoursCard, TotalTiles } from './cards/SummaryCards';
import { InsightsContent } from './InsightsContent';
import { PeriodFields, PeriodChips } from './PeriodPicker';
import { RecordLinks } from './RecordLinks';
import { usePeriod } from './usePeriod';

export function InsightsView({ switcher }: { switcher: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const venue = useVenue();
  const selection = usePeriod(venue.timeZone);
  const { period } = selection;
  const isPeriodValid = selection.errorMessage === null;
  const result = useServerQuery(
    'getInsights',
    { venueId: venue.id, ...period },
    { isEnabled: isPeriodValid },
  );
  const recordLinks = <RecordLinks selection={selection} />;

  return (
    <Screen
      header={
        <VenueHeader
          title="Manage"
          actions={
            <IconButton
              icon="share-outline"
              label="Export"
              isDisabled={!isPeriodValid}
              onPress={() => navigation.navigate('InsightsExport', { period })}
            />
          }
        />
      }
    >
      {switcher}
      <PeriodChips selection={selection} />
      <ScreenScrollView>
        <PeriodFields selection={selection} />
        <InsightsContent selection={selection} result={result} emptyFooter={recordLinks}>
          {(insights) => (
            <>
              <AverageTiles summary={insights} />
              <AttendanceCard summary={insights} />
              <GameHoursCard summary={insights} />
              {recordLinks}
              <SectionLabel label="Guests and games" />
              <TotalTiles summary={insights} />
              <GuestMixCard summary={insights} />
              <BusiestHoursCard insights={insights} />
              <FrequentGuestsCard guests={insights.frequentGuests} />
              <TablesCard tables={insights.tables} />
              <WaitsCard summary={insights} />
              <SectionLabel label="Staff" />
              <RequestsCard insights={insights} />
              <DealersCard insights={insights} />
            </>
          )}
        </InsightsContent>
      </ScreenScrollView>
    </Screen>
  );
}
