import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { splitIntoChunks } from '@postreel/functions/domain/arrays';
import { ChipRow } from '../../components/ChipRow';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { getShortLabel } from './nodeLabels';
import { ProgressGrid } from './ProgressGrid';

// The grid draws one page, so it opens as fast with 52 episodes as with 13.
const PAGE_SIZE = 13;
const MAX_PAGE_LABEL_LENGTH = 32;

function getSectionTitle(rows) {
  const types = new Set(rows.map(row => row.node.type));
  if (types.size !== 1) {
    return 'Episodes and branches';
  }
  return types.has('episode') ? 'Episodes' : 'Branches';
}

/** "Ep 14 – Ep 26", or "Rows 14–26" where the nodes' own names would not fit a chip. */
function getPageLabel(page, pageIndex, nodesById) {
  const [firstLabel, lastLabel] = [page[0], page.at(-1)].map(({ node }) =>
    [nodesById.get(node.parentId)?.title, getShortLabel(node)].filter(Boolean).join(' '),
  );
  const label = page.length > 1 ? `${firstLabel} – ${lastLabel}` : firstLabel;
  const rowOffset = pageIndex * PAGE_SIZE;
  return label.length <= MAX_PAGE_LABEL_LENGTH
    ? label
    : `Rows ${rowOffset + 1}–${rowOffset + page.length}`;
}

export const NodesSection = ({ project, node, rows, departments, canManage, onEditPercent }) => {
  const navigation = useNavigation();
  const [isAdding, setIsAdding] = useState(false);
  const pages = splitIntoChunks(rows, PAGE_SIZE);
  const [requestedPageIndex, setPageIndex] = useState(() =>
    pages.findIndex(page => page.some(row => row.percent < 100)),
  );
  const pageIndex = Math.max(0, Math.min(requestedPageIndex, pages.length - 1));
  const nodesById = new Map(rows.map(row => [row.node.id, row.node]));

  const buildAddAction = (type, label, icon, description) => ({
    label,
    icon,
    description,
    onPress: () =>
      navigation.navigate('NodeForm', { projectId: project.id, parentId: node?.id, type }),
  });
  const addActions = [
    buildAddAction('episode', 'Add episodes', 'playlist-add', 'One, or a run such as 1 to 12'),
    !node &&
      buildAddAction(
        'branch',
        'Add a branch',
        'account-tree',
        'A season, reel, language version or trailer',
      ),
  ].filter(Boolean);

  if (rows.length === 0) {
    return (
      <View>
        <SectionHeader title={node ? 'Episodes' : getSectionTitle(rows)} />
        <RowGroup>
          {addActions.map(({ label, icon, description, onPress }) => (
            <Row
              key={label}
              label={label}
              title={label}
              subtitle={description}
              leading={<IconTile icon={icon} />}
              onPress={onPress}
            />
          ))}
        </RowGroup>
      </View>
    );
  }

  const headerAction = {
    label: 'Add',
    accessibilityLabel: node ? 'Add episodes' : 'Add episodes or a branch',
    onPress: node ? addActions[0].onPress : () => setIsAdding(true),
  };
  return (
    <View>
      <SectionHeader title={getSectionTitle(rows)} action={canManage && headerAction} />
      {pages.length > 1 && (
        <View className="-mx-4 mb-1">
          <ChipRow
            label="Rows shown"
            options={pages.map((page, value) => ({
              value,
              label: getPageLabel(page, value, nodesById),
            }))}
            value={pageIndex}
            onChange={setPageIndex}
          />
        </View>
      )}
      <ProgressGrid
        project={project}
        rows={pages[pageIndex]}
        departments={departments}
        onEditPercent={onEditPercent}
      />
      {isAdding && (
        <ActionSheet title="Add" actions={addActions} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
};
