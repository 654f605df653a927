import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useProjectOptions } from '../../components/form/options';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { OptionSheet } from '../../components/sheets/OptionSheet';

const ProjectSheet = ({ action, ...props }) => (
  <OptionSheet title={`${action.title}: which project?`} options={useProjectOptions()} {...props} />
);

export const ActionResults = ({ actions }) => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  const startAction = action =>
    action.needsProject
      ? setPendingAction(action)
      : navigation.navigate(action.routeName, { ...action.params });

  return (
    <View>
      <SectionHeader title="Actions" />
      <RowGroup>
        {actions.map(action => (
          <Row
            key={action.title}
            title={action.title}
            leading={<IconTile icon={action.icon} />}
            onPress={() => startAction(action)}
          />
        ))}
      </RowGroup>
      {pendingAction && (
        <ProjectSheet
          action={pendingAction}
          onSelect={projectId =>
            navigation.navigate(pendingAction.routeName, { ...pendingAction.params, projectId })
          }
          onClose={() => setPendingAction(null)}
        />
      )}
    </View>
  );
};
