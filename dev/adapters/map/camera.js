// A camera is { lat, lng, zoom }, with the zoom levels of web maps.
const TILE_SIZE = 256;
const MIN_ZOOM = 6;
export const MAX_ZOOM = 18;
const MAX_FRAMING_ZOOM = 15;
const FRAMING_PADDING = 44;
// Korea is small enough for a flat projection that is true at its middle latitude.
const LATITUDE_STRETCH = 1 / Math.cos((36 * Math.PI) / 180);

function getPixelsPerDegree(zoom) {
  const lng = (TILE_SIZE * 2 ** zoom) / 360;
  return { lng, lat: lng * LATITUDE_STRETCH };
}

/** The position of `point` in a view of `size`, in pixels from its top left corner. */
export function projectPoint(point, camera, size) {
  const scale = getPixelsPerDegree(camera.zoom);
  return {
    x: size.width / 2 + (point.lng - camera.lng) * scale.lng,
    y: size.height / 2 - (point.lat - camera.lat) * scale.lat,
  };
}

export function isInView({ x, y }, size, margin = 0) {
  return x >= margin && x <= size.width - margin && y >= margin && y <= size.height - margin;
}

export function panCamera(camera, deltaX, deltaY) {
  const scale = getPixelsPerDegree(camera.zoom);
  return { ...camera, lng: camera.lng - deltaX / scale.lng, lat: camera.lat + deltaY / scale.lat };
}

export function zoomCamera(camera, levelCount) {
  return { ...camera, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + levelCount)) };
}

/** The closest camera that shows all of a react-native-maps `region` in a view of `size`. */
export function frameRegion(region, size) {
  const scale = getPixelsPerDegree(0);
  const magnification = Math.min(
    (size.width - FRAMING_PADDING) / (region.longitudeDelta * scale.lng),
    (size.height - FRAMING_PADDING) / (region.latitudeDelta * scale.lat),
  );
  return {
    lat: region.latitude,
    lng: region.longitude,
    zoom: Math.min(MAX_FRAMING_ZOOM, Math.log2(Math.max(1, magnification))),
  };
}
