import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PillButton } from '../../components/PillButton';
import { useAppDispatch } from '../../hooks/store';
import { useConfirm } from '../../hooks/useConfirm';
import type { PlaceSummary } from '../../lib/places/place';
import { placeForgotten } from '../../store/slices/lookups';
import { commit } from '../../store/thunks/commit';

/** Removes a looked-up place, to make room for another. */
export function ForgetPlaceButton({ place }: { place: PlaceSummary }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function forget(): Promise<void> {
    const question = { title: `Remove ${place.name}?`, message: 'Your trips there are kept.' };
    if (await confirm({ ...question, action: 'Remove', destructive: true })) {
      dispatch(commit([placeForgotten(place.id)]));
      navigation.goBack();
    }
  }

  return <PillButton label="Remove this looked-up place" tone="error" compact onPress={forget} />;
}
