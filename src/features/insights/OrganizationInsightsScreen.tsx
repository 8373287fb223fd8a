import type { ReactNode } from 'react';

import { BackHeader } from '../../components/Headers';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useServerQuery } from '../../hooks/useFetch';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/routes';

import { WaitsCard } from './cards/FloorCards';
import { GuestMixCard } from './cards/GuestCards';
import { AttendanceCard, AverageTiles, GameHoursCard, TotalTiles } from './cards/SummaryCards';
import { VenueComparisonCard } from './cards/VenueComparisonCard';
import { InsightsContent } from './InsightsContent';
import { PeriodFields, PeriodChips } from './PeriodPicker';
import { usePeriod } from './usePeriod';

export function OrganizationInsightsScreen({
  route,
}: RouteProps<'OrganizationInsights'>): ReactNode {
  const { organizationId } = route.params;
  const organization = useOrganization(organizationId);
  const selection = usePeriod(organization.venues[0]?.timeZone ?? 'UTC');
  const result = useServerQuery(
    'getOrganizationInsights',
    { organizationId, ...selection.period },
    { isEnabled: selection.errorMessage === null },
  );

  return (
    <Screen header={<BackHeader title="Compare venues" subtitle={organization.name} />}>
      <PeriodChips selection={selection} />
      <ScreenScrollView>
        <PeriodFields selection={selection} />
        <InsightsContent selection={selection} result={result}>
          {(insights) => (
            <>
              <TotalTiles summary={insights} />
              <AverageTiles summary={insights} />
              <VenueComparisonCard venues={insights.venues} />
              <AttendanceCard summary={insights} />
              <GameHoursCard summary={insights} />
              <GuestMixCard summary={insights} />
              <WaitsCard summary={insights} />
            </>
          )}
        </InsightsContent>
      </ScreenScrollView>
    </Screen>
  );
}
