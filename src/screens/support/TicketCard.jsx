import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { formatTicketReference } from '@postreel/functions/domain/support/schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useMutation } from '../../components/useMutation';
import { selectToday } from '../../store/clock/clockSlice';
import { formatInstant } from '../../utils/formatInstant';
import { ScreenshotThumbnail } from './ScreenshotThumbnail';

const COLLAPSED_LINE_COUNT = 6;
const COLLAPSED_BODY_LENGTH = 200;

const CLOSE_QUESTION = {
  title: 'Close this request?',
  message: 'It stays in your list. If the problem returns, send a new one.',
  confirmLabel: 'Close request',
};

function isLongText(text) {
  return text.length > COLLAPSED_BODY_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
}

export const TicketCard = ({ ticket }) => {
  const { id, subject, body, screenshotKey, status, createdAt } = ticket;
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const today = useSelector(selectToday);
  const [isCollapsed, setIsCollapsed] = useState(isLongText(body));
  const isOpen = status === 'open';

  const closeTicket = async () => {
    if (await confirm(CLOSE_QUESTION)) {
      await applyMutation('closeSupportTicket', { ticketId: id });
    }
  };

  return (
    <Card className="gap-2.5 p-3.5">
      <View className="flex-row flex-wrap items-start gap-x-2">
        <View className="min-w-[68%] flex-1">
          <Text variant="heading">{subject}</Text>
          <Text variant="caption" color="muted">
            {joinParts(formatTicketReference(ticket), formatInstant(createdAt, today))}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <SyncMark documentId={id} />
          <Pill label={isOpen ? 'Open' : 'Closed'} tone={isOpen ? 'info' : 'neutral'} />
        </View>
      </View>
      <Text selectable numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {body}
      </Text>
      {screenshotKey && <ScreenshotThumbnail mediaKey={screenshotKey} />}
      {(isOpen || isCollapsed) && (
        <View className="-my-2 flex-row flex-wrap gap-x-5">
          {isCollapsed && (
            <Button variant="link" label="Show all" onPress={() => setIsCollapsed(false)} />
          )}
          {isOpen && (
            <Button
              variant="link"
              label="Close request"
              accessibilityLabel={`Close request ${subject}`}
              onPress={closeTicket}
            />
          )}
        </View>
      )}
    </Card>
  );
};
