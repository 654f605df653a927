import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { selectDocument } from '../../store/sync/selectors';

/** Links to the delivery or chat message that the task was made from. */
export const TaskSourceRow = ({ task: { projectId, source } }) => {
  const navigation = useNavigation();
  const { deliveryId, messageId } = source;
  const delivery = useSelector(state => selectDocument(state, 'deliveries', deliveryId, projectId));
  return source.type === 'message' ? (
    <Row
      title="Open the message"
      subtitle="Made from the project’s chat"
      leading={<IconTile icon="forum" tone="success" />}
      onPress={() => navigation.navigate('Project', { projectId, tab: 'Chat', messageId })}
    />
  ) : (
    <Row
      title={delivery?.title ?? 'Open the delivery'}
      subtitle="Made from this delivery’s notes"
      leading={<IconTile icon="local-shipping" tone="review" />}
      onPress={() => navigation.navigate('Delivery', { projectId, deliveryId })}
    />
  );
};
