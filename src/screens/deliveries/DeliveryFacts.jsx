import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDate, formatDueDate, joinParts } from '@postreel/functions/domain/format';
import { DELIVERY_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ProjectLinkRow } from '../../components/ProjectLinkRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { showError } from '../../components/toasts';
import { getLocalDate, selectToday } from '../../store/clock/clockSlice';
import { selectDelivery, selectRedelivery } from '../../store/deliveries/selectors';
import { selectMemberName } from '../../store/members/selectors';
import { isOverdue, RECIPIENT_TYPE_LABELS } from './deliveryText';

const FactRow = ({ icon, tone = 'neutral', ...props }) => (
  <Row leading={<IconTile icon={icon} tone={tone} />} {...props} />
);

export const DeliveryFacts = ({ delivery }) => {
  const { id, projectId, dueDate, dueTime, format, recipient, sentAt, assigneeUid, link } =
    delivery;
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const assigneeName = useSelector(state => selectMemberName(state, assigneeUid));
  const original = useSelector(state =>
    selectDelivery(state, projectId, delivery.previousDeliveryId),
  );
  const redelivery = useSelector(state => selectRedelivery(state, projectId, id));

  const renderVersionRow = (version, subtitle) => (
    <FactRow
      icon="history"
      title={joinParts(`v${version.version}`, DELIVERY_STATUS_LABELS[version.status])}
      subtitle={subtitle}
      onPress={() => navigation.push('Delivery', { projectId, deliveryId: version.id })}
    />
  );

  return (
    <RowGroup>
      <FactRow
        icon="event"
        tone={isOverdue(delivery, today) ? 'danger' : 'neutral'}
        title={joinParts(formatDate(dueDate, today), dueTime)}
        subtitle={delivery.status === 'pending' ? formatDueDate(dueDate, today) : 'Due date'}
      />
      {sentAt && (
        <FactRow icon="send" title={formatDate(getLocalDate(sentAt), today)} subtitle="Sent" />
      )}
      {Boolean(format) && <FactRow icon="insert-drive-file" title={format} subtitle="Format" />}
      {Boolean(recipient) && (
        <FactRow
          icon="business"
          title={recipient}
          subtitle={RECIPIENT_TYPE_LABELS[delivery.recipientType]}
        />
      )}
      {assigneeUid && (
        <Row
          leading={<Avatar uid={assigneeUid} size={36} />}
          title={assigneeName}
          subtitle="Assignee"
        />
      )}
      {Boolean(link) && (
        <FactRow
          icon="link"
          role="link"
          title="Open link"
          titleColor="primary"
          subtitle={link}
          trailing={<Icon name="open-in-new" size={20} color="muted" />}
          onPress={() => Linking.openURL(link).catch(showError)}
        />
      )}
      {original && renderVersionRow(original, 'Earlier version')}
      {redelivery && renderVersionRow(redelivery, 'Redelivery')}
      <ProjectLinkRow projectId={projectId} nodeId={delivery.nodeId} tab="Deliveries" />
    </RowGroup>
  );
};
