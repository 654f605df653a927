import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { selectNode } from '../../store/projects/nodeSelectors';

/** Opens the checklist of an episode or branch. The first row (`isFirst`) carries the heading. */
export const NodeChecklistRow = ({
  node: { id: nodeId, projectId, parentId, title },
  items,
  isFirst,
}) => {
  const navigation = useNavigation();
  const branchTitle = useSelector(state => selectNode(state, projectId, parentId)?.title);
  const doneCount = items.filter(item => item.done).length;
  return (
    <>
      {isFirst && <SectionHeader title="In episodes and branches" />}
      <Card className="mb-2 px-3.5 py-0.5">
        <Row
          title={title}
          subtitle={joinParts(branchTitle, `${doneCount} of ${items.length} done`)}
          leading={
            <IconTile icon="checklist" tone={doneCount === items.length ? 'success' : 'neutral'} />
          }
          onPress={() => navigation.push('Project', { projectId, nodeId, tab: 'Checklists' })}
        />
      </Card>
    </>
  );
};
