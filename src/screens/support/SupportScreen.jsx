import { useSelector } from 'react-redux';
import { AddButton } from '../../components/AddButton';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectAccount, selectUid } from '../../store/session/sessionSlice';
import { buildTicketsRequest, selectTickets } from '../../store/support/selectors';
import { useSubscription } from '../../store/sync/useSubscription';
import { TicketCard } from './TicketCard';

export const SupportScreen = ({ navigation }) => {
  const status = useSubscription(buildTicketsRequest(useSelector(selectUid)));
  const tickets = useSelector(selectTickets);
  const email = useSelector(state => selectAccount(state)?.email);
  const createAction = { label: 'New request', onPress: () => navigation.navigate('TicketForm') };
  const hasTickets = tickets.length > 0;

  return (
    <Screen title="Contact support">
      <List
        items={tickets}
        header={
          hasTickets && (
            <Text variant="caption" color="muted" className="pb-3">
              Replies go to {email}.
            </Text>
          )
        }
        renderItem={({ item }) => <TicketCard key={item.id} ticket={item} />}
        placeholder={
          <Placeholder
            status={status}
            icon="support-agent"
            title="How can we help?"
            message="Ask a question or tell us what went wrong. We reply by email."
            action={createAction}
          />
        }
      />
      {(hasTickets || status !== 'ready') && <AddButton {...createAction} />}
    </Screen>
  );
};
