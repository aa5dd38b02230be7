export const EARTH_RADIUS_METERS = 6_371_000;

const DEGREES_PER_RADIAN = 180 / Math.PI;
// Keeps a point that lies exactly on the circle inside the box, despite floating-point error.
const MARGIN_METERS = 1;

/** Returns a box around a circle that crosses neither a pole nor the antimeridian. */
export function getBoundingBox({ lat, lng }, radiusMeters) {
  const angularRadius = (radiusMeters + MARGIN_METERS) / EARTH_RADIUS_METERS;
  const latDelta = angularRadius * DEGREES_PER_RADIAN;
  const lngDelta =
    Math.asin(Math.sin(angularRadius) / Math.cos(lat / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN;
  return {
    minLat: lat - latDelta,
    maxLat: lat + latDelta,
    minLng: lng - lngDelta,
    maxLng: lng + lngDelta,
  };
}
