import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getMessagePreview } from '@postreel/functions/domain/chat/conversations';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectSenderName } from '../../store/chat/selectors';
import { useOriginalMessage } from '../../store/chat/useOriginalMessage';

const QUOTE_CLASS =
  'min-h-12 justify-center rounded-lg border-l-[3px] border-primary bg-background px-2.5 py-1';

/** The message that a reply refers to. It has one height in every state, so loading moves no row. */
export const Quote = ({ projectId, messageId, onPress }) => {
  const { original, isUnavailable } = useOriginalMessage(projectId, messageId);
  const senderName = useSelector(state => original && selectSenderName(state, original.senderUid));
  const substitute = isUnavailable ? 'Original message unavailable' : 'An earlier message';
  const preview = original ? getMessagePreview(original) : substitute;
  const content = (
    <>
      {original && (
        <Text variant="label" numberOfLines={1}>
          {senderName}
        </Text>
      )}
      <Text variant="caption" color="muted" numberOfLines={1}>
        {preview}
      </Text>
    </>
  );
  return onPress && !isUnavailable ? (
    <Touchable
      label={`Go to the original: ${preview}`}
      onPress={() => onPress(messageId)}
      className={QUOTE_CLASS}
    >
      {content}
    </Touchable>
  ) : (
    <View className={QUOTE_CLASS}>{content}</View>
  );
};
