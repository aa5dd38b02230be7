import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { selectCanReadLocation } from '../stores/consentStore';
import {
  POSITION_QUERY_KEY,
  useEnableLocationMutation,
  useLocationConsent,
  useSearchMode,
} from './useLocationConsent';
import { useServices } from './useServices';
import { useUserValue } from './useUserValue';

const POSITION_STALE_TIME_MS = 5 * 60 * 1000;

/** The reading lives only in the query cache, which is never written to storage. */
function usePositionReading(isEnabled) {
  const { location } = useServices();
  // A tab stays mounted behind the others, where it must not read the location.
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: location.readPosition,
    enabled: isEnabled && isFocused,
    staleTime: POSITION_STALE_TIME_MS,
  }).data;
}

function resolveRegionArea(regionCode, fallbackReason = null) {
  return regionCode
    ? { status: 'ready', area: { region: regionCode }, fallbackReason }
    : { status: 'needsRegion', area: null, fallbackReason };
}

function resolveArea({ consent, searchMode, regionCode, reading }) {
  const noArea = { area: null, fallbackReason: null };
  if (searchMode === 'region') return resolveRegionArea(regionCode);
  if (consent.permission === null) return { ...noArea, status: 'loading' };

  if (!selectCanReadLocation(consent)) {
    const isRefused = searchMode !== null || ['denied', 'blocked'].includes(consent.permission);
    return isRefused ? resolveRegionArea(regionCode, 'denied') : { ...noArea, status: 'firstUse' };
  }

  if (!reading) return { ...noArea, status: 'locating' };
  if (reading.failure) return resolveRegionArea(regionCode, reading.failure);
  return { status: 'ready', area: reading.position, fallbackReason: null };
}

/**
 * Decides where partners are searched. `status` is 'loading', 'firstUse', 'locating', 'needsRegion'
 * or 'ready'. When ready, `area` is `{ lat, lng }` or `{ region }`. `fallbackReason` says why a
 * region stands in for the position.
 */
export function useSearchArea() {
  const consent = useLocationConsent();
  const [searchMode, setSearchMode] = useSearchMode();
  const [regionCode, setRegionCode] = useUserValue('searchRegion');
  const enableLocation = useEnableLocationMutation();
  const reading = usePositionReading(searchMode !== 'region' && selectCanReadLocation(consent));

  return {
    ...resolveArea({ consent, searchMode, regionCode, reading }),
    permission: consent.permission,
    enableLocation,
    selectRegion(code) {
      enableLocation.reset();
      setRegionCode(code);
      setSearchMode('region');
    },
  };
}
