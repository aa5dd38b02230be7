import { useMemo } from 'react';
import { Pressable } from 'react-native';
import Supercluster from 'supercluster';
import { ClusterPin, PartnerPin, PIN_SIZE } from '../../../src/adapters/map/pins';
import { isInView, MAX_ZOOM, projectPoint } from './camera';

const WORLD_BOUNDS = [-180, -85, 180, 85];

function indexPartners(partners) {
  return new Supercluster({ radius: PIN_SIZE, extent: 256, maxZoom: MAX_ZOOM - 1 }).load(
    partners.map((partner) => ({
      type: 'Feature',
      properties: { partner },
      geometry: { type: 'Point', coordinates: [partner.lng, partner.lat] },
    })),
  );
}

/** The partners in view as pins and clusters. The selected partner is never inside a cluster. */
export function MapPins({ partners, selectedId, camera, size, onSelect, onMoveCamera }) {
  const index = useMemo(
    () => indexPartners(partners.filter((partner) => partner.id !== selectedId)),
    [partners, selectedId],
  );

  function renderButton(point, { key, offsetY, ...props }) {
    const position = projectPoint(point, camera, size);
    if (!isInView(position, size)) return null;
    const style = {
      position: 'absolute',
      left: position.x - PIN_SIZE / 2,
      top: position.y - offsetY,
    };
    return <Pressable key={key} role="button" style={style} {...props} />;
  }

  function renderPartner(partner) {
    const isSelected = partner.id === selectedId;
    return renderButton(partner, {
      key: partner.id,
      offsetY: PIN_SIZE,
      'aria-label': `Pin: ${partner.name}`,
      'aria-pressed': isSelected,
      onPress: () => onSelect(partner.id),
      children: <PartnerPin isSelected={isSelected} />,
    });
  }

  function renderCluster({ id, geometry, properties }) {
    const [lng, lat] = geometry.coordinates;
    const expandedCamera = { lat, lng, zoom: index.getClusterExpansionZoom(id) };
    return renderButton(expandedCamera, {
      key: id,
      offsetY: PIN_SIZE / 2,
      'aria-label': `Cluster of ${properties.point_count}`,
      onPress: () => onMoveCamera(expandedCamera),
      children: <ClusterPin count={properties.point_count} />,
    });
  }

  return [
    ...index
      .getClusters(WORLD_BOUNDS, Math.round(camera.zoom))
      .map((feature) =>
        feature.properties.cluster
          ? renderCluster(feature)
          : renderPartner(feature.properties.partner),
      ),
    ...partners.filter((partner) => partner.id === selectedId).map(renderPartner),
  ];
}
