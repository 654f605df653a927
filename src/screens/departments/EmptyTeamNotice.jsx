import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';

/** A new project's team holds only its creator, so there is nobody to choose as a lead or assignee. */
export const EmptyTeamNotice = ({ projectId }) => {
  const navigation = useNavigation();
  return (
    <View className="pb-3">
      <Notice
        icon="group-add"
        message="Leads and assignees come from this project’s team."
        action={{
          label: 'Add people',
          onPress: () => navigation.navigate('ProjectTeam', { projectId }),
        }}
      />
    </View>
  );
};
