import { Linking } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Text } from '../../../components/Text';
import { showError } from '../../../components/toasts';
import { selectDocument } from '../../../store/sync/selectors';
import { splitMessageText } from './splitMessageText';

function renderPart({ start, text, href, isMention }) {
  if (href) {
    return (
      <Text
        key={start}
        role="link"
        color="on-info"
        className="underline"
        onPress={() => Linking.openURL(href).catch(showError)}
      >
        {text}
      </Text>
    );
  }
  return isMention ? (
    <Text key={start} variant="strong" color="on-info">
      {text}
    </Text>
  ) : (
    text
  );
}

export const MessageText = ({ message: { text, mentions } }) => {
  const members = useSelector(
    state => mentions.map(uid => selectDocument(state, 'members', uid)).filter(Boolean),
    shallowEqual,
  );
  return <Text>{splitMessageText(text, members).map(renderPart)}</Text>;
};
