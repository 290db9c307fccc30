import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Figures } from '../../components/Figures';
import { Panel } from '../../components/Panel';
import type { HomeCity } from '../../data/cities';
import type { PlaceSummary } from '../../lib/places/place';
import { durationWords, fareWords, stayWords } from '../../lib/places/placeWords';
import type { RouteEstimate } from '../../lib/places/routeEstimate';

interface RouteCardProps {
  place: PlaceSummary;
  home: HomeCity;
  /** Missing when no flight is needed. */
  estimate?: RouteEstimate;
}

/** Getting there, and how long to stay. */
export function RouteCard({ place, home, estimate }: RouteCardProps): ReactNode {
  const journey = estimate
    ? [
        { value: `~${durationWords(estimate.flightMinutes)}`, label: 'if non-stop' },
        { value: fareWords(estimate), label: 'rough fare' },
      ]
    : [{ value: 'No flight needed', label: `from ${home.name}` }];
  return (
    <Panel>
      <Figures
        variant="heading"
        figures={[...journey, { value: stayWords(place), label: 'stay' }]}
      />
      {estimate && (
        <AppText variant="caption" centred>
          {`${home.name} (${home.airport}) to ${place.airport} · return fare`}
        </AppText>
      )}
    </Panel>
  );
}
