import { useCallback, useRef, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { ViewerPhoto } from './ViewerPhoto';

const getPhotoKey = mediaKey => mediaKey;

export const PhotoViewerScreen = ({ navigation, route }) => {
  const { mediaKeys, index: initialIndex = 0 } = route.params;
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const galleryRef = useRef(null);
  const photoCount = mediaKeys.length;

  const renderPhoto = useCallback(
    (mediaKey, photoIndex) => (
      <ViewerPhoto mediaKey={mediaKey} label={`Photo ${photoIndex + 1} of ${photoCount}`} />
    ),
    [photoCount],
  );

  const renderStepButton = (step, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      color="white"
      isDisabled={!mediaKeys[index + step]}
      onPress={() => galleryRef.current.setIndex(index + step)}
    />
  );

  return (
    <View className="flex-1 bg-black">
      <StatusBar barStyle="light-content" />
      <Gallery
        ref={galleryRef}
        data={mediaKeys}
        initialIndex={initialIndex}
        keyExtractor={getPhotoKey}
        renderItem={renderPhoto}
        gap={16}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
      />
      <View
        className="absolute inset-x-0 top-0 flex-row items-center gap-1 bg-black px-1.5 pb-1.5 opacity-90"
        style={{ paddingTop: insets.top + 6 }}
      >
        <IconButton icon="close" label="Close" color="white" onPress={navigation.goBack} />
        <Text variant="heading" color="white" role="heading" className="flex-1">
          {photoCount > 1 ? `${index + 1} of ${photoCount}` : 'Photo'}
        </Text>
        {photoCount > 1 && renderStepButton(-1, 'chevron-left', 'Previous photo')}
        {photoCount > 1 && renderStepButton(1, 'chevron-right', 'Next photo')}
      </View>
    </View>
  );
};
