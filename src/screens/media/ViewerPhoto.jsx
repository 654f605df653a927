import { useEffect, useState } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Icon } from '../../components/Icon';
import { MEDIA_PLACEHOLDERS } from '../../components/media/MediaImage';
import { useMediaFile } from '../../components/media/useMediaFile';
import { Text } from '../../components/Text';

/** The gallery limits panning to its child's size, so the image is sized to the photo's own shape. */
export const ViewerPhoto = ({ mediaKey, label }) => {
  const { status, uri } = useMediaFile(mediaKey);
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);

  useEffect(() => {
    if (uri) {
      Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    }
  }, [uri]);

  if (!uri) {
    const { icon, description } = MEDIA_PLACEHOLDERS[status];
    return (
      <View className="items-center gap-3">
        <Icon name={icon} size={44} color="white" />
        <Text color="white">{description}</Text>
      </View>
    );
  }
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="scale"
      style={fitContainer(aspectRatio, windowSize)}
    />
  );
};
