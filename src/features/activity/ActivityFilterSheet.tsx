import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { RouteProps } from '../../navigation/routes';

import { FILTER_LABELS, type FilterChoice } from './filterChoices';
import { GuestOptions, KindOptions, StaffOptions, TableOptions } from './FilterOptions';

const OPTION_LISTS = {
  kind: KindOptions,
  actorUserId: StaffOptions,
  guestId: GuestOptions,
  tableId: TableOptions,
};

export function ActivityFilterSheet({
  navigation,
  route,
}: RouteProps<'ActivityFilter'>): ReactNode {
  const { field, choices } = route.params;
  const Options = OPTION_LISTS[field];

  function applyChoice(choice: FilterChoice | undefined): void {
    navigation.popTo('ActivityLog', { ...choices, [field]: choice });
  }

  return (
    <Sheet
      title={`Filter by ${FILTER_LABELS[field].toLowerCase()}`}
      isTall={field !== 'tableId'}
      footer={
        choices[field] && (
          <Button
            label="Clear this filter"
            variant="secondary"
            onPress={() => applyChoice(undefined)}
          />
        )
      }
    >
      <Options selectedValue={choices[field]?.value} onSelect={applyChoice} />
    </Sheet>
  );
}
