import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { INVITE_LIFETIME_DAYS } from '@postreel/functions/domain/members/schemas';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { runCommand } from '../../store/session/callFunction';
import { InviteCard } from './InviteCard';

export const InvitesScreen = ({ route, navigation }) => {
  const dispatch = useDispatch();
  const { unmailedAddresses = [], newestCode } = route.params ?? {};
  const [{ invites, error }, setResult] = useState({});
  const inviteAction = { label: 'Invite people', onPress: () => navigation.navigate('Invite') };

  const loadInvites = useCallback(() => {
    dispatch(runCommand('listInvites')).then(
      loadedInvites => setResult({ invites: loadedInvites }),
      loadError => setResult({ error: loadError }),
    );
  }, [dispatch]);
  useEffect(loadInvites, [loadInvites, newestCode]);

  const renderPlaceholder = () => {
    if (error) {
      return (
        <EmptyState
          icon="error-outline"
          tone="danger"
          title="Couldn’t load invites"
          message={error.message}
          action={{ label: 'Retry', onPress: loadInvites }}
        />
      );
    }
    if (!invites) {
      return <Skeleton rowCount={2} />;
    }
    return (
      <EmptyState
        icon="person-add"
        title="No open invites"
        message={`Each invite works once and lasts ${INVITE_LIFETIME_DAYS} days.`}
        action={inviteAction}
      />
    );
  };

  return (
    <Screen title="Open invites">
      {unmailedAddresses.length > 0 && (
        <View className="px-4">
          <Notice
            tone="warning"
            message={`Couldn’t email ${unmailedAddresses.join(', ')}. Share the codes below instead.`}
          />
        </View>
      )}
      <List
        items={invites ?? []}
        renderItem={({ item }) => <InviteCard invite={item} onRevoked={loadInvites} />}
        placeholder={renderPlaceholder()}
      />
      {invites?.length > 0 && <AddButton icon="person-add" {...inviteAction} />}
    </Screen>
  );
};
