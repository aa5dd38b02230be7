import { Pressable, View } from 'react-native';

/** The map adapter in tests: one button per partner, labelled as in the browser preview. */
export function TestMap({ partners, selectedId, onSelect, style }) {
  return (
    <View style={style}>
      {partners.map(({ id, name }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Pin: ${name}`}
          aria-selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
