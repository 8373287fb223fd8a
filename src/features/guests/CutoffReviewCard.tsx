import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

import { CutoffReviewButtons } from './CutoffReviewButtons';

export function CutoffReviewCard({ guests }: { guests: readonly Guest[] }): ReactNode {
  return (
    <Card tone="warning">
      <View>
        <Text variant="headline">Still seated or listed at 6:00 AM</Text>
        <Text variant="caption" color="textSecondary">
          Their check-ins closed with the gaming day. “Still here” checks them in again. “Gone”
          frees their seats and takes them off every list.
        </Text>
      </View>
      <CutoffReviewButtons guests={guests} />
    </Card>
  );
}
