import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { splitIntoChunks } from '@postreel/functions/domain/arrays';
import { MediaImage } from '../../../components/media/MediaImage';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';

export const MessagePhotos = ({ message: { photoKeys, entry } }) => {
  const navigation = useNavigation();
  const isUploading = entry?.status === 'pending' && entry.uploadPercent !== null;
  return (
    <View className="gap-1">
      {splitIntoChunks([...photoKeys.keys()], 2).map(indexes => (
        <View key={indexes[0]} className="flex-row gap-1">
          {indexes.map(index => (
            <Touchable
              key={index}
              label={`Open photo ${index + 1} of ${photoKeys.length}`}
              onPress={() => navigation.navigate('PhotoViewer', { mediaKeys: photoKeys, index })}
              className="flex-1"
            >
              <MediaImage
                mediaKey={photoKeys[index]}
                label={`Photo ${index + 1}`}
                className={`rounded-lg ${photoKeys.length === 1 ? 'h-44' : 'h-24'}`}
              />
            </Touchable>
          ))}
        </View>
      ))}
      {isUploading && <ProgressBar percent={entry.uploadPercent} label="Uploading photos" />}
    </View>
  );
};
