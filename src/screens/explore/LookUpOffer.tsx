import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { PictureCard } from '../../components/PictureCard';
import { Problem } from '../../components/Problem';
import { PillButton } from '../../components/PillButton';
import { useAppDispatch } from '../../hooks/store';
import { lookUpPlace } from '../../store/thunks/lookUpPlace';

interface LookUpOfferProps {
  name: string;
  onFound(placeId: string): void;
}

/** Offers to fetch a place that the app lacks. It has no picture, to stay above the keyboard. */
export function LookUpOffer({ name, onFound }: LookUpOfferProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isLooking, setLooking] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function lookUp(): Promise<void> {
    setLooking(true);
    setProblem(undefined);
    const result = await dispatch(lookUpPlace(name));
    setLooking(false);
    if ('problem' in result) {
      setProblem(result.problem);
    } else if (navigation.isFocused()) {
      onFound(result.placeId);
    }
  }

  return (
    <PictureCard
      title="Not one of ours yet"
      text="Looking it up sends this name, and nothing else.">
      <PillButton
        label={isLooking ? 'Looking…' : `Look up ${name}`}
        compact
        disabled={isLooking}
        onPress={lookUp}
      />
      {problem !== undefined && <Problem>{problem}</Problem>}
    </PictureCard>
  );
}
