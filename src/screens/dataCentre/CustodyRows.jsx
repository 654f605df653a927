import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { isAssetOverdue } from '@postreel/functions/domain/dataCentre/custody';
import { formatDatePattern, formatDueDate } from '@postreel/functions/domain/format';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/toasts';
import { selectToday } from '../../store/clock/clockSlice';
import { selectHolderName } from '../../store/dataCentre/selectors';

function dialPhoneNumber(phoneNumber) {
  Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).catch(() =>
    showToast(`This device can’t make calls. The number is ${phoneNumber}.`),
  );
}

/** Who has the checked-out `asset`, and when it is due back. */
export const CustodyRows = ({ asset, onChangeDueDate }) => {
  const { holderUid, vendorPhone, docketNumber, dueBackDate } = asset.custody;
  const today = useSelector(selectToday);
  const holderName = useSelector(state => selectHolderName(state, asset.custody));
  const isOverdue = isAssetOverdue(asset, today);
  return (
    <RowGroup>
      <Row
        title={`With ${holderName}`}
        subtitle={vendorPhone}
        leading={
          holderUid ? (
            <Avatar uid={holderUid} size={36} />
          ) : (
            <IconTile icon="local-shipping" tone="review" />
          )
        }
        trailing={
          Boolean(vendorPhone) && (
            <IconButton
              icon="call"
              color="primary"
              label={`Call ${holderName}`}
              onPress={() => dialPhoneNumber(vendorPhone)}
            />
          )
        }
      />
      {Boolean(docketNumber) && (
        <Row
          title={docketNumber}
          subtitle="Docket number"
          leading={<IconTile icon="receipt-long" tone="neutral" />}
        />
      )}
      <Row
        title={formatDueDate(dueBackDate, today)}
        titleColor={isOverdue ? 'on-danger' : 'text'}
        subtitle={formatDatePattern(dueBackDate, 'EEEE, d MMMM')}
        leading={<IconTile icon="event" tone={isOverdue ? 'danger' : 'neutral'} />}
        trailing={
          <IconButton
            icon="edit-calendar"
            color="primary"
            label="Change due-back date"
            onPress={onChangeDueDate}
          />
        }
      />
    </RowGroup>
  );
};
