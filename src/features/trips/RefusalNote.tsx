import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Problem } from '../../components/Problem';
import type { Refusal } from '../../lib/trips/quote';

/** Why a trip can't be saved. */
export function RefusalNote({ refusal }: { refusal?: Refusal }): ReactNode {
  return (
    refusal && (
      <View>
        <Problem>{refusal.message}</Problem>
        {refusal.reason !== undefined && (
          <AppText variant="note" color="secondary">
            {refusal.reason}
          </AppText>
        )}
      </View>
    )
  );
}
