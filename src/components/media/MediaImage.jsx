import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { useMediaFile } from './useMediaFile';

export const MEDIA_PLACEHOLDERS = {
  loading: { icon: 'image', description: 'Loading' },
  offline: { icon: 'cloud-off', description: 'Not on this phone yet' },
  failed: { icon: 'broken-image', description: 'Couldn’t load this photo' },
};

/** A photo that fills the box that `className` or `style` gives it. */
export const MediaImage = ({ mediaKey, label, className = '', style }) => {
  const { status, uri } = useMediaFile(mediaKey);
  const placeholder = MEDIA_PLACEHOLDERS[status];
  return (
    <View
      accessible
      role="img"
      aria-label={placeholder ? `${label}. ${placeholder.description}` : label}
      className={`items-center justify-center overflow-hidden bg-neutral ${className}`}
      style={style}
    >
      {placeholder ? (
        <Icon name={placeholder.icon} color="muted" />
      ) : (
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};
