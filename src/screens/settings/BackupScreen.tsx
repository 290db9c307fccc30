import type { ReactNode } from 'react';
import { PictureCard } from '../../components/PictureCard';
import { PillButton } from '../../components/PillButton';
import { DetailPage } from '../../features/DetailPage';
import { RestoreButton } from '../../features/RestoreButton';
import { useAppDispatch } from '../../hooks/store';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { saveBackup } from '../../store/thunks/backup';

export function BackupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const oneAtATime = useOneAtATime();
  return (
    <DetailPage title="Backup">
      <PictureCard
        imageKey="recovery"
        title="Take it to your next phone"
        text="Your leave is only on this phone, not in its cloud backup. A backup is one file with your settings, trips and holidays. Save it wherever you like."
      />
      <PillButton label="Save a backup" onPress={() => oneAtATime(() => dispatch(saveBackup()))} />
      <RestoreButton tone="card" />
    </DetailPage>
  );
}
