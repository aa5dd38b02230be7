import { useEffect, useMemo, useRef } from 'react';
import ClusteredMapView from 'react-native-map-clustering';
import { Marker } from 'react-native-maps';
import { colors } from '../../styles/theme';
import { getEnclosingRegion } from './mapRegion';
import { ClusterPin, PartnerPin, PIN_SIZE } from './pins';

// Apple Maps centres a marker's view on its coordinate; Google Maps puts its bottom edge there.
const APPLE_PIN_OFFSET = { x: 0, y: -PIN_SIZE / 2 };
const GOOGLE_CLUSTER_ANCHOR = { x: 0.5, y: 0.5 };

function renderCluster({ id, geometry, properties, onPress }) {
  const [longitude, latitude] = geometry.coordinates;
  return (
    <Marker
      key={`cluster-${id}`}
      coordinate={{ latitude, longitude }}
      anchor={GOOGLE_CLUSTER_ANCHOR}
      onPress={onPress}
    >
      <ClusterPin count={properties.point_count} />
    </Marker>
  );
}

/** Clustered pins, framed on the first `partners`. The selected pin is gold, unclustered and centred. */
export function PartnerMap({ partners, center, selectedId, onSelect, style }) {
  const mapRef = useRef(null);
  const region = getEnclosingRegion(partners, center);
  const selected = partners.find((partner) => partner.id === selectedId);

  // Both effects depend on numbers, so that a refetch with equal data does not undo a pan or zoom.
  // When both run, the later animation replaces the earlier one, so new results get their frame.
  const { lat, lng } = selected ?? {};
  useEffect(() => {
    if (lat === undefined) return;
    mapRef.current.animateCamera({ center: { latitude: lat, longitude: lng } });
  }, [lat, lng]);

  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  useEffect(() => {
    mapRef.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  // The clustering view rebuilds its index whenever its children change.
  const markers = useMemo(
    () =>
      partners.map((partner) => (
        <Marker
          key={partner.id}
          coordinate={{ latitude: partner.lat, longitude: partner.lng }}
          // Never true: supercluster would take the marker for a cluster and find no leaves.
          cluster={partner.id === selectedId ? false : undefined}
          zIndex={partner.id === selectedId ? 1 : 0}
          centerOffset={APPLE_PIN_OFFSET}
          accessibilityLabel={partner.name}
          onPress={() => onSelect(partner.id)}
        >
          <PartnerPin isSelected={partner.id === selectedId} />
        </Marker>
      )),
    [partners, selectedId, onSelect],
  );

  return (
    <ClusteredMapView
      ref={mapRef}
      style={style}
      initialRegion={region}
      renderCluster={renderCluster}
      radius={PIN_SIZE}
      spiderLineColor={colors.primary}
      // The library's LayoutAnimation would apply to the whole screen.
      animationEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {markers}
    </ClusteredMapView>
  );
}
