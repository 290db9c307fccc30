import type { ReactNode } from 'react';
import { PictureCard } from '../../components/PictureCard';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { DateTile } from '../../components/Tile';
import { DetailPage } from '../../features/DetailPage';
import { useAppSelector } from '../../hooks/store';
import type { RootScreenProps } from '../../navigation/routes';
import { selectDateWords, selectMustWorkSpans } from '../../store/selectors/leave';

export function MustWorkListScreen({ navigation }: RootScreenProps<'MustWorkList'>): ReactNode {
  const spans = useAppSelector(selectMustWorkSpans);
  const words = useAppSelector(selectDateWords);
  return (
    <DetailPage
      title="Must-work dates"
      caption="no break will use them"
      footer={<PillButton label="Add dates" onPress={() => navigation.navigate('MustWork', {})} />}>
      {spans.length === 0 ? (
        <PictureCard
          imageKey="empty-company"
          title="Nothing ties you down"
          text="Add a launch or a year-end close, and plans and suggestions will keep clear of it."
        />
      ) : (
        <Section>
          {spans.map(span => (
            <Row
              key={span.id}
              tile={<DateTile date={span.startDate} tone="error" />}
              title={span.label}
              caption={words.spanAndYear(span)}
              onPress={() => navigation.navigate('MustWork', { span })}
            />
          ))}
        </Section>
      )}
    </DetailPage>
  );
}
