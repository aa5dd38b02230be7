// Includes Baengnyeongdo, Marado and Dokdo.
export const KOREA_BOUNDS = { minLat: 33, maxLat: 38.7, minLng: 124.5, maxLng: 132 };

// The box above also covers Tsushima and western Japan, which lie south-east of this corner.
const JAPAN_CORNER = { maxLat: 34.8, minLng: 129.05 };

export function isInKorea({ lat, lng }) {
  const { minLat, maxLat, minLng, maxLng } = KOREA_BOUNDS;
  const isInBounds = lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
  const isInJapan = lat <= JAPAN_CORNER.maxLat && lng >= JAPAN_CORNER.minLng;
  return isInBounds && !isInJapan;
}

/** Rounds to three decimals, which is about 100 m. */
export function roundCoordinates({ lat, lng }) {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** Shows steps of 50 m at the finest, because the origin was rounded by roundCoordinates. */
export function formatDistance(distanceMeters) {
  const roundedMeters = Math.max(Math.round(distanceMeters / 50) * 50, 50);
  if (roundedMeters < 1000) return `${roundedMeters} m`;
  const kilometers = Math.round(distanceMeters / 100) / 10;
  return `${kilometers < 10 ? kilometers.toFixed(1) : Math.round(kilometers)} km`;
}
