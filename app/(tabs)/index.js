import { useState } from 'react';
import { AccountButtons } from '../../components/account/AccountButtons';
import { EventCard } from '../../components/discovery/EventCard';
import {
  countFilters,
  FilterSheet,
  NO_FILTERS,
  PRICE_FILTER_CURRENCY,
} from '../../components/discovery/FilterSheet';
import { LocationPicker } from '../../components/discovery/LocationPicker';
import { OwnLineCards } from '../../components/waitlist/OwnLineCards';
import {
  CountBadge,
  IconButton,
  QueryList,
  Screen,
  SearchBar,
  SegmentedControl,
  toOptions,
} from '../../components/ui';
import { usePreference } from '../../lib/AppContext';
import { useSearchText } from '../../lib/hooks/useSearchText';
import { useFeed, useFilterOptions } from '../../lib/queries/events';

const WHEN_OPTIONS = toOptions({ tonight: 'Tonight', upcoming: 'Upcoming' });

function toFeedParams({ genres, maxPrice, hasWaitlist, radiusKm, coordinates }, city) {
  return {
    genre: genres.join(',') || undefined,
    ...(maxPrice !== null && { maxPrice, maxPriceCurrency: PRICE_FILTER_CURRENCY }),
    hasWaitlist: hasWaitlist || undefined,
    ...(radiusKm ? { radiusKm, ...coordinates } : { city }),
  };
}

export default function TonightScreen() {
  const [city, setCity] = usePreference('city');
  const [when, setWhen] = useState('tonight');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const { searchText, inputProps } = useSearchText();
  const feedQuery = useFeed({ when, q: searchText || undefined, ...toFeedParams(filters, city) });
  const filterOptions = useFilterOptions().data ?? { cities: [], genres: [] };
  const filterCount = countFilters(filters);

  function applySelection({ city: selectedCity, ...selectedFilters }) {
    setCity(selectedCity);
    setFilters(selectedFilters);
  }

  const pickerProps = {
    selection: { ...filters, city },
    options: filterOptions,
    onApply: applySelection,
  };
  const clearAction = filterCount > 0 && {
    label: 'Clear filters',
    onPress: () => setFilters(NO_FILTERS),
  };
  const upcomingAction = when === 'tonight' && {
    label: 'See upcoming events',
    onPress: () => setWhen('upcoming'),
  };
  return (
    <Screen
      isTab
      isScrollable={false}
      title="Handstamp"
      titleVariant="display"
      subtitle="One app for the whole night"
      actions={<AccountButtons />}
      toolbar={
        <SearchBar label="Search events, venues" {...inputProps}>
          <IconButton
            variant="link"
            label="Filters"
            icon="options"
            onPress={() => setIsFiltering(true)}
          >
            <CountBadge count={filterCount} />
          </IconButton>
        </SearchBar>
      }
    >
      <QueryList
        query={feedQuery}
        header={
          <>
            <OwnLineCards />
            <SegmentedControl label="When" options={WHEN_OPTIONS} value={when} onChange={setWhen} />
            <LocationPicker
              title={when === 'tonight' ? 'On tonight' : 'Coming up'}
              {...pickerProps}
            />
          </>
        }
        renderItem={(event) => <EventCard event={event} />}
        empty={{
          icon: 'moon',
          title:
            when === 'tonight' ? 'Nothing listed tonight nearby.' : 'Nothing coming up nearby.',
          message: 'Try another city, another night or fewer filters.',
          action: clearAction || upcomingAction,
        }}
      />
      {isFiltering && <FilterSheet {...pickerProps} onClose={() => setIsFiltering(false)} />}
    </Screen>
  );
}
