import { measureDistanceM } from '@/lib/geo';

import { HOME, type FakeLocationAdapter } from '../../standins/FakeLocationAdapter';
import type { PhoneControls } from '../phoneControls';
import { usePolledValue } from './usePolledValue';

const ACCURACIES_M = [12, 60, 150, 800];

interface LocationSectionProps {
  location: FakeLocationAdapter;
  controls: PhoneControls;
  orgId: string;
}

export function LocationSection({ location, controls, orgId }: LocationSectionProps) {
  const sites = usePolledValue(() => controls.devServer.listSites(orgId), 3000) ?? [];
  const { point, accuracyM, hasFix, regions } = location.state;

  return (
    <section aria-label="Location">
      <h2>
        Location{' '}
        <span>
          {regions.length} regions registered, {location.positionReadCount} positions read
        </span>
      </h2>
      {sites.map((site) => (
        <button
          key={site.id}
          aria-pressed={measureDistanceM(point, site) < 1}
          onClick={() => void controls.arriveAt(site)}
        >
          Arrive at {site.name}
        </button>
      ))}
      <button aria-pressed={measureDistanceM(point, HOME) < 1} onClick={() => void controls.leaveSite()}>
        Leave
      </button>
      <p>
        <label>
          Accuracy{' '}
          <select
            value={accuracyM}
            onChange={(event) => controls.updateLocation({ accuracyM: Number(event.target.value) })}
          >
            {ACCURACIES_M.map((value) => (
              <option key={value} value={value}>
                {value} m
              </option>
            ))}
          </select>
        </label>{' '}
        <label>
          <input type="checkbox" checked={!hasFix} onChange={() => controls.updateLocation({ hasFix: !hasFix })} /> No
          position
        </label>
      </p>
    </section>
  );
}
