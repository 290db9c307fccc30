import type { ReactNode } from 'react';
import { PictureCard } from '../../components/PictureCard';
import { ScrollPage } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { PillButton } from '../../components/PillButton';
import { RestoreButton } from '../../features/RestoreButton';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useConfirm } from '../../hooks/useConfirm';
import { LOOKUPS_KEY } from '../../store/persistence/storedState';
import { selectUnreadable } from '../../store/selectors/app';
import { eraseUnreadableData, saveUnreadableData } from '../../store/thunks/recovery';

interface RecoveryScreenProps {
  onReadAgain(): void;
}

/** Shown in place of the app when stored data can't be read. The data stays untouched meanwhile. */
export function RecoveryScreen({ onReadAgain }: RecoveryScreenProps): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unreadable = useAppSelector(selectUnreadable);
  const isOnlyPlaces = unreadable.every(({ key }) => key === LOOKUPS_KEY);
  const what = isOnlyPlaces ? 'your looked-up places' : 'your leave and trips';
  const advice = unreadable.some(({ isFromNewerVersion }) => isFromNewerVersion)
    ? 'They were saved by a newer version of Longaway. Update the app to open them.'
    : 'Try again first. If that fails, save a copy of the data before you restore or erase.';

  async function erase(): Promise<void> {
    const question = { title: `Erase ${what}?`, message: 'This can’t be undone.' };
    if (await confirm({ ...question, action: 'Erase', destructive: true })) {
      dispatch(eraseUnreadableData());
    }
  }

  return (
    <ScrollPage
      header={<PageHeader title="Something’s wrong" caption="nothing has been changed" />}>
      <PictureCard imageKey="recovery" title={`Longaway can’t read ${what}`} text={advice} />
      <PillButton label="Try again" onPress={onReadAgain} />
      <PillButton
        label="Save the unreadable data"
        tone="card"
        onPress={() => dispatch(saveUnreadableData())}
      />
      <RestoreButton tone="card" />
      <PillButton label="Erase and carry on" tone="error" onPress={erase} />
    </ScrollPage>
  );
}
