import { SectionHeader } from '../../components/SectionHeader';
import { TimelineRow } from '../../components/TimelineRow';
import { DELIVERY_STATUS_TONES } from '../../theme/tones';
import { DeliveryCard } from './DeliveryCard';

const GroupHeader = ({ group: { label, deliveries }, selection, canSelect }) => {
  const actionLabel = selection.hasDeliveries(deliveries) ? 'Deselect' : 'Select';
  const action = {
    label: actionLabel,
    accessibilityLabel: `${actionLabel} all ${label}`,
    onPress: () => selection.toggleDeliveries(deliveries),
  };
  return <SectionHeader title={`${label} · ${deliveries.length}`} action={canSelect && action} />;
};

/** `item` is from `buildListItems`. The other props go to its `DeliveryCard`. */
export const DeliveryListItem = ({ item, canSelect, ...props }) =>
  item.type === 'group' ? (
    <GroupHeader group={item.group} selection={props.selection} canSelect={canSelect} />
  ) : (
    <TimelineRow date={item.date} tone={DELIVERY_STATUS_TONES[item.delivery.status]}>
      <DeliveryCard delivery={item.delivery} {...props} />
    </TimelineRow>
  );
