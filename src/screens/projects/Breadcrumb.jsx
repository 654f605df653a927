import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectNode } from '../../store/projects/nodeSelectors';

/** Returns to the ancestor's screen if it is in the stack, and otherwise replaces the current one. */
function openAncestor(navigation, projectId, nodeId) {
  const { routes, index } = navigation.getState();
  const ancestorIndex = routes
    .map(({ name, params }) => name === 'Project' && (params.nodeId ?? params.projectId))
    .lastIndexOf(nodeId);
  if (ancestorIndex >= 0) {
    navigation.pop(index - ancestorIndex);
  } else {
    navigation.replace('Project', { projectId, nodeId });
  }
}

export const Breadcrumb = ({ project, node }) => {
  const navigation = useNavigation();
  const branch = useSelector(state => selectNode(state, project.id, node.parentId));
  const ancestors = [{ id: project.id, title: project.name }, branch].filter(Boolean);
  return (
    <View className="flex-row items-center">
      {ancestors.map(({ id, title }) => (
        <Touchable
          key={id}
          role="link"
          label={`Up to ${title}`}
          onPress={() => openAncestor(navigation, project.id, id)}
          className="min-h-11 min-w-11 shrink flex-row items-center"
        >
          <Text
            variant="strong"
            color="primary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="shrink"
          >
            {title}
          </Text>
          <Icon name="chevron-right" size={18} color="muted" />
        </Touchable>
      ))}
      <Text
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="max-w-[45%] shrink-0"
      >
        {node.title}
      </Text>
    </View>
  );
};
