import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { MediaImage } from '../../../components/media/MediaImage';
import { Touchable } from '../../../components/Touchable';
import { Quote } from '../Quote';

/** The quote and the photos of `draft`. `onChange` receives the changed fields. */
export const DraftAttachments = ({ projectId, draft: { replyToId, photoKeys }, onChange }) => (
  <>
    {replyToId && (
      <View className="flex-row items-center gap-1 pl-3 pr-2 pt-2">
        <View className="flex-1">
          <Quote projectId={projectId} messageId={replyToId} />
        </View>
        <IconButton
          icon="close"
          label="Cancel reply"
          color="muted"
          onPress={() => onChange({ replyToId: null })}
        />
      </View>
    )}
    {photoKeys.length > 0 && (
      <View className="flex-row gap-2 px-3 pt-2">
        {photoKeys.map((photoKey, index) => (
          <View key={photoKey}>
            <MediaImage
              mediaKey={photoKey}
              label={`Photo ${index + 1}`}
              className="h-16 w-16 rounded-control"
            />
            <Touchable
              label={`Remove photo ${index + 1}`}
              onPress={() => onChange({ photoKeys: photoKeys.filter(key => key !== photoKey) })}
              className="absolute right-0 top-0 h-11 w-11 items-end p-1"
            >
              <View className="rounded-full bg-text p-0.5">
                <Icon name="close" size={16} color="background" />
              </View>
            </Touchable>
          </View>
        ))}
      </View>
    )}
  </>
);
