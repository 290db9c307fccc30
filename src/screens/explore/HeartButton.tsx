import type { ReactNode } from 'react';
import { RoundButton } from '../../components/RoundButton';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { PlaceSummary } from '../../lib/places/place';
import { selectPreferences } from '../../store/selectors/app';
import { savedPlaceToggled } from '../../store/slices/preferences';
import { commit } from '../../store/thunks/commit';
import type { Tone } from '../../theme/tokens';

export function HeartButton({ place, tone }: { place: PlaceSummary; tone?: Tone }): ReactNode {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state =>
    selectPreferences(state).savedPlaceIds.includes(place.id),
  );
  return (
    <RoundButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={`${isSaved ? 'Unsave' : 'Save'} ${place.name}`}
      tone={tone}
      onPress={() => dispatch(commit([savedPlaceToggled(place.id)]))}
    />
  );
}
