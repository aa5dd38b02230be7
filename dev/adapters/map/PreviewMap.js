import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getEnclosingRegion } from '../../../src/adapters/map/mapRegion';
import { PIN_SIZE } from '../../../src/adapters/map/pins';
import { colors } from '../../../src/styles/theme';
import { frameRegion, isInView, panCamera, projectPoint, zoomCamera } from './camera';
import { MapArtwork } from './MapArtwork';
import { MapPins } from './MapPins';

/** The preview's stand-in for src/adapters/map/PartnerMap, with the same props. */
export function PreviewMap({ partners, center, style, ...selectionProps }) {
  const [size, setSize] = useState(null);
  const region = getEnclosingRegion(partners, center);

  return (
    <View style={[styles.map, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && (
        <MapViewport
          // A new region or size resets the camera.
          key={JSON.stringify([region, size.width, size.height])}
          {...{ region, size, partners, ...selectionProps }}
        />
      )}
    </View>
  );
}

function MapViewport({ region, size, partners, selectedId, onSelect }) {
  const [camera, setCamera] = useState(() => frameRegion(region, size));
  const [revealedId, setRevealedId] = useState(selectedId);

  if (selectedId !== revealedId) {
    setRevealedId(selectedId);
    const selected = partners.find((partner) => partner.id === selectedId);
    if (selected && !isInView(projectPoint(selected, camera, size), size, PIN_SIZE)) {
      setCamera({ ...camera, lat: selected.lat, lng: selected.lng });
    }
  }

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons) setCamera((current) => panCamera(current, movementX, movementY));
  }

  function renderZoomButton(label, Icon, levelCount) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        style={styles.zoomButton}
        onPress={() => setCamera(zoomCamera(camera, levelCount))}
      >
        <Icon size={18} color={colors.primary} />
      </Pressable>
    );
  }

  return (
    <View style={styles.viewport} onPointerMove={handlePointerMove}>
      <MapArtwork camera={camera} size={size} />
      <MapPins {...{ partners, selectedId, camera, size, onSelect }} onMoveCamera={setCamera} />
      {partners.length > 1 && (
        <View style={styles.zoomButtons}>
          {renderZoomButton('Zoom in', Plus, 1)}
          {renderZoomButton('Zoom out', Minus, -1)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  viewport: { flex: 1, cursor: 'grab', touchAction: 'none', userSelect: 'none' },
  zoomButtons: {
    position: 'absolute',
    top: 10,
    right: 10,
    borderRadius: 10,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 4px rgba(21, 42, 69, 0.25)',
  },
  zoomButton: { padding: 8 },
});
