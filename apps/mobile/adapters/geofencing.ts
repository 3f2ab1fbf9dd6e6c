import { Mutex } from 'async-mutex';
import { GeofencingEventType, GeofencingRegionState, startGeofencingAsync, type LocationRegion } from 'expo-location';
import { defineTask, getTaskOptionsAsync, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationAdapter, Region, RegionEvent } from '@/lib/adapters';

/** The OS stores this name. An event for a name that is no longer defined unregisters the task, so never change it. */
export const GEOFENCE_TASK_NAME = 'arrivo.geofence';

/** Both fields are absent in an error event. */
interface GeofenceTaskData {
  eventType?: GeofencingEventType;
  region?: LocationRegion;
}

type GeofencingAdapter = Pick<
  LocationAdapter,
  'defineRegionHandler' | 'registerRegions' | 'unregisterRegions' | 'hasRegisteredRegions'
>;

/** Keeps the replay from registering again what another call has just unregistered. */
const registrationMutex = new Mutex();

function convertEvent({ eventType, region }: GeofenceTaskData): RegionEvent | undefined {
  // iOS reports an unknown state as an exit.
  if (!region?.identifier || region.state === GeofencingRegionState.Unknown) return undefined;
  if (eventType === GeofencingEventType.Enter) return { type: 'enter', regionId: region.identifier };
  if (eventType === GeofencingEventType.Exit) return { type: 'exit', regionId: region.identifier };
  return undefined;
}

/** `notifyOnEnter` and `notifyOnExit` keep their default, true. */
function convertRegion({ id, lat, lng, radiusM }: Region): LocationRegion {
  return { identifier: id, latitude: lat, longitude: lng, radius: radiusM };
}

/** iOS can lose an event that arrives while JavaScript starts. Registering again reports each region's state anew. */
async function replayRegionStates(): Promise<void> {
  if (!(await isTaskRegisteredAsync(GEOFENCE_TASK_NAME))) return;
  const { regions } = await getTaskOptionsAsync<{ regions: LocationRegion[] }>(GEOFENCE_TASK_NAME);
  await startGeofencingAsync(GEOFENCE_TASK_NAME, regions);
}

// On Android, expo-location's own stop and hasStarted calls throw without the background permission.
export const geofencing: GeofencingAdapter = {
  defineRegionHandler(handler) {
    defineTask<GeofenceTaskData | null>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
      if (error) return handler(undefined);
      const event = data && convertEvent(data);
      if (event) await handler(event);
    });
    // The replay fails when the permission was withdrawn, and then there is no event to recover.
    if (Platform.OS === 'ios') registrationMutex.runExclusive(replayRegionStates).catch(() => undefined);
  },
  registerRegions: (regions) =>
    registrationMutex.runExclusive(() => startGeofencingAsync(GEOFENCE_TASK_NAME, regions.map(convertRegion))),
  unregisterRegions: () =>
    registrationMutex.runExclusive(async () => {
      if (await isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) await unregisterTaskAsync(GEOFENCE_TASK_NAME);
    }),
  hasRegisteredRegions: () => isTaskRegisteredAsync(GEOFENCE_TASK_NAME),
};
