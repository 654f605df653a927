import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { organizationNameSchema } from '@postreel/functions/domain/members/schemas';
import { TextFormSheet } from '../../components/form/TextFormSheet';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TabScreen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { selectIsAdmin, selectOrganization } from '../../store/members/selectors';
import { runRecordCommand } from '../../store/session/thunks';
import { MailDigestRow } from '../notifications/MailDigestRow';
import { ProfileCard } from './ProfileCard';
import { useAccountActions } from './useAccountActions';

export const ProfileScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { deviceInfo } = useServices();
  const isAdmin = useSelector(selectIsAdmin);
  const organizationName = useSelector(selectOrganization)?.name ?? '';
  const [isRenaming, setIsRenaming] = useState(false);
  const { requestSignOut, requestLeave } = useAccountActions();

  return (
    <TabScreen title="Profile">
      <ScrollContent gap={4}>
        <ProfileCard />
        <SectionHeader
          title={organizationName || 'Your studio'}
          action={isAdmin && { label: 'Rename', onPress: () => setIsRenaming(true) }}
        />
        <RowGroup>
          {isAdmin && (
            <Row
              title="Members"
              subtitle="Roles and access"
              leading={<IconTile icon="group" />}
              onPress={() => navigation.navigate('Members')}
            />
          )}
          {isAdmin && (
            <Row
              title="Invites"
              subtitle="Bring your team in"
              leading={<IconTile icon="person-add" tone="success" />}
              onPress={() => navigation.navigate('Invites')}
            />
          )}
          <Row
            title="Leave studio"
            leading={<IconTile icon="exit-to-app" tone="neutral" />}
            onPress={requestLeave}
          />
        </RowGroup>
        <SectionHeader title="Account" />
        <RowGroup>
          <MailDigestRow />
          <Row
            title="Security"
            subtitle="App lock and devices"
            leading={<IconTile icon="shield" tone="review" />}
            onPress={() => navigation.navigate('Security')}
          />
          <Row
            title="Contact support"
            leading={<IconTile icon="support-agent" tone="warning" />}
            onPress={() => navigation.navigate('Support')}
          />
          <Row
            title="Sign out"
            titleColor="on-danger"
            leading={<IconTile icon="logout" tone="danger" />}
            trailing={null}
            onPress={requestSignOut}
          />
        </RowGroup>
        <Text
          variant="small"
          color="muted"
          className="pt-4 text-center"
        >{`Postreel ${deviceInfo.getAppVersion()}`}</Text>
      </ScrollContent>
      {isRenaming && (
        <TextFormSheet
          title="Studio name"
          name="name"
          label="Name"
          autoCapitalize="words"
          initialValue={organizationName}
          schema={organizationNameSchema}
          onSave={name => dispatch(runRecordCommand('renameOrganization', { name }))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </TabScreen>
  );
};
