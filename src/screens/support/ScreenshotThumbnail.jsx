import { useNavigation } from '@react-navigation/native';
import { MediaImage } from '../../components/media/MediaImage';
import { Touchable } from '../../components/Touchable';

export const ScreenshotThumbnail = ({ mediaKey }) => {
  const navigation = useNavigation();
  return (
    <Touchable
      label="View screenshot"
      className="self-start"
      onPress={() => navigation.navigate('PhotoViewer', { mediaKeys: [mediaKey], index: 0 })}
    >
      <MediaImage
        mediaKey={mediaKey}
        label="Screenshot"
        className="h-24 w-24 rounded-control border border-border"
      />
    </Touchable>
  );
};
