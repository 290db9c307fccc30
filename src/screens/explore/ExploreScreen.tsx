import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipScroller, ChoiceChip } from '../../components/ChoiceChip';
import { PictureCard } from '../../components/PictureCard';
import { Page, usePagePadding } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { PillButton } from '../../components/PillButton';
import { SearchField } from '../../components/SearchField';
import { useAppSelector } from '../../hooks/store';
import { overlaps } from '../../lib/dates/spans';
import type { Listing } from '../../lib/places/listings';
import { countOf } from '../../lib/text/plural';
import type { TabScreenProps } from '../../navigation/routes';
import { selectDateWords, selectTrips } from '../../store/selectors/leave';
import { selectHomeCity } from '../../store/selectors/places';
import { space } from '../../theme/tokens';
import { FilterChips } from './FilterChips';
import { LookUpOffer } from './LookUpOffer';
import { CARD_MARGIN, PlaceCard } from './PlaceCard';
import { RequestField } from './RequestField';
import { useExplore } from './useExplore';

export function ExploreScreen({ navigation, route }: TabScreenProps<'Explore'>): ReactNode {
  const home = useAppSelector(selectHomeCity);
  const words = useAppSelector(selectDateWords);
  const trips = useAppSelector(selectTrips);
  const padding = usePagePadding();
  const list = useRef<FlashListRef<Listing>>(null);
  const chips = useRef<ScrollView>(null);

  // Dates brought from "Where to go" are kept until they become a trip.
  const brought = route.params?.idea;
  const idea = brought && !trips.some(trip => overlaps(trip, brought)) ? brought : undefined;
  const { query, setQuery, filters, setFilters, listings, nameMatches } = useExplore(idea);
  const { month } = filters;

  useEffect(() => {
    list.current?.scrollToTop();
    chips.current?.scrollTo({ x: 0 });
  }, [query, filters]);

  const openPlace = useCallback(
    (placeId: string) => navigation.navigate('Place', { placeId, idea, month }),
    [navigation, idea, month],
  );

  const header = (
    <>
      <PageHeader
        title="Explore"
        caption={`${countOf(listings.length, 'place')} from ${home.name}`}
      />
      <SearchField label="Search places" value={query} onChange={setQuery} />
      <ChipScroller ref={chips}>
        {idea && (
          <ChoiceChip
            label={words.span(idea)}
            spokenLabel={`Forget the dates ${words.span(idea)}`}
            icon="close"
            selected
            onPress={() => navigation.setParams({ idea: undefined })}
          />
        )}
        <FilterChips filters={filters} onChange={setFilters} />
      </ChipScroller>
    </>
  );

  const empty = (
    <View style={styles.wide}>
      {nameMatches === 0 ? (
        <LookUpOffer key={query} name={query.trim()} onFound={openPlace} />
      ) : (
        <PictureCard
          imageKey="empty-search"
          title="Nothing fits"
          text={
            filters.savedOnly
              ? 'Tap the heart on a place to save it.'
              : `Your filters hide ${countOf(nameMatches, 'place')}.`
          }>
          <PillButton label="Clear filters" compact onPress={() => setFilters({})} />
        </PictureCard>
      )}
    </View>
  );

  return (
    <Page header={header}>
      <FlashList
        ref={list}
        data={listings}
        numColumns={2}
        keyExtractor={({ place }) => place.id}
        renderItem={({ item }) => <PlaceCard listing={item} month={month} onOpen={openPlace} />}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...padding, paddingHorizontal: space.gutter - CARD_MARGIN }}
        ListHeaderComponent={<RequestField style={styles.wide} onRead={setFilters} />}
        ListEmptyComponent={empty}
        ListFooterComponent={
          listings.length > 0 ? (
            <AppText variant="caption" centred>
              flight times are estimates, if non-stop
            </AppText>
          ) : undefined
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  wide: { marginHorizontal: CARD_MARGIN, marginBottom: space.md, gap: space.sm },
});
