import { useState } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { NodeResult, ProjectResult, TaskResult } from './resultRows';

const COLLAPSED_ROW_COUNT = 5;

const SECTIONS = {
  projects: { title: 'Projects', Result: ProjectResult },
  nodes: { title: 'Episodes and branches', Result: NodeResult },
  tasks: { title: 'Tasks', Result: TaskResult },
};

export const ResultSection = ({ collection, title, entries, matchCount = entries.length }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const { Result, title: defaultTitle } = SECTIONS[collection];
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show less' : 'Show more',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View>
      <SectionHeader
        title={title ?? defaultTitle}
        action={entries.length > COLLAPSED_ROW_COUNT && toggleAction}
      />
      <RowGroup>
        {visibleEntries.map(({ id, projectId }) => (
          <Result key={id} id={id} projectId={projectId} />
        ))}
      </RowGroup>
      {isExpanded && matchCount > entries.length && (
        <Text variant="caption" color="muted" className="pt-2 text-center">
          {`The best ${entries.length} of ${matchCount}. Add a word to narrow them down.`}
        </Text>
      )}
    </View>
  );
};
