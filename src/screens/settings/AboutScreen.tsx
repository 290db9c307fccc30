import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { exchangeRates } from '../../data/countries';
import { DetailPage } from '../../features/DetailPage';
import { useAppSelector } from '../../hooks/store';
import type { RootScreenProps } from '../../navigation/routes';
import { selectDateWords } from '../../store/selectors/leave';
import { aboutPages } from './aboutPages';

export function AboutScreen({ route }: RootScreenProps<'About'>): ReactNode {
  const words = useAppSelector(selectDateWords);
  const { title, paragraphs } = aboutPages(words.dayAndYear(exchangeRates().date))[
    route.params.topic
  ];
  return (
    <DetailPage title={title}>
      {Object.entries(paragraphs).map(([heading, text]) => (
        <Panel key={heading}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          <AppText color="secondary">{text}</AppText>
        </Panel>
      ))}
    </DetailPage>
  );
}
