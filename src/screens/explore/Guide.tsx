import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { PictureTile } from '../../components/Tile';
import { countryName } from '../../data/countries';
import { placeSummaries } from '../../data/places';
import type { GuideEntry, Place } from '../../lib/places/place';
import { space } from '../../theme/tokens';

interface GuideProps {
  guide: Place['guide'];
  onOpen(placeId: string): void;
}

/** What to see and eat, where to stay, and where to go next. */
export function Guide({ guide, onOpen }: GuideProps): ReactNode {
  const onward = placeSummaries().filter(({ id }) => guide.nextPlaceIds.includes(id));
  return (
    <>
      <Entries title="See" entries={guide.see} />
      <Entries title="Eat and drink" entries={guide.eatDrink} />
      <Entries title="Where to stay" entries={guide.stay} />
      {onward.length > 0 && (
        <Section title="Next from here">
          {onward.map(({ id, name, countryCode, imageKey }) => (
            <Row
              key={id}
              tile={<PictureTile imageKey={imageKey} />}
              title={name}
              caption={countryName(countryCode)}
              onPress={() => onOpen(id)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function Entries({ title, entries }: { title: string; entries: GuideEntry[] }): ReactNode {
  return (
    entries.length > 0 && (
      <Section title={title}>
        {entries.map(({ name, note }, index) => (
          <View key={index} accessible style={styles.entry}>
            <AppText variant="label">{name}</AppText>
            <AppText variant="note" color="secondary">
              {note}
            </AppText>
          </View>
        ))}
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: 2 },
});
