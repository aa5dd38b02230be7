// About 1 km, so that a single pin is shown with its surroundings.
const MIN_SPAN_DEGREES = 0.01;
// Leaves room for the pins at the edges.
const SPAN_MARGIN_FACTOR = 1.3;
// Fewer than a page of results, so that loading the next page does not move the map.
const FRAMED_PARTNER_COUNT = 8;

function measureRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    middle: (min + max) / 2,
    span: Math.max(MIN_SPAN_DEGREES, (max - min) * SPAN_MARGIN_FACTOR),
  };
}

/** The react-native-maps region around the first `partners`, or around `center` when there are none. */
export function getEnclosingRegion(partners, center) {
  const points = partners.length > 0 ? partners.slice(0, FRAMED_PARTNER_COUNT) : [center];
  const latitudes = measureRange(points.map((point) => point.lat));
  const longitudes = measureRange(points.map((point) => point.lng));
  return {
    latitude: latitudes.middle,
    longitude: longitudes.middle,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
