import { useNavigation } from '@react-navigation/native';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getNodeRisk, isProjectInProgress } from '@postreel/functions/domain/attention/risks';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { GridCell, MAX_GRID_FONT_SCALE } from './GridCell';
import { GridRowLabel } from './GridRowLabel';
import { getShortLabel } from './nodeLabels';
import { useCanSetPercent } from './useCanSetPercent';

const HORIZONTAL_PADDING = 54;
const CUT_COLUMN_SHARE = 0.65;
const LABEL_WIDTHS = { short: 46, medium: 60, long: 96 };
const MIN_CELL_WIDTHS = { short: 44, medium: 52, long: 74 };

function getLengthClass(texts) {
  const length = Math.max(0, ...texts.map(text => text.length));
  if (length <= 5) {
    return 'short';
  }
  return length <= 7 ? 'medium' : 'long';
}

/** Columns share the spare width. Where they do not fit, a cut one shows that the grid scrolls. */
function getColumnWidths({ width: windowWidth, fontScale }, rows, departments) {
  const labelClass = getLengthClass(rows.map(row => getShortLabel(row.node)));
  const labelWidth = Math.ceil(
    LABEL_WIDTHS[labelClass] * Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE),
  );
  const minCellWidth = MIN_CELL_WIDTHS[getLengthClass(departments.map(({ name }) => name))];
  const availableWidth = windowWidth - HORIZONTAL_PADDING - labelWidth;
  const fittingCount = Math.floor(availableWidth / minCellWidth);
  const visibleCount =
    departments.length <= fittingCount
      ? departments.length
      : Math.max(1, Math.floor(availableWidth / minCellWidth - CUT_COLUMN_SHARE)) +
        CUT_COLUMN_SHARE;
  return { labelWidth, cellWidth: Math.floor(availableWidth / visibleCount) };
}

/** Nodes by departments. The first column stays in position while the others scroll sideways. */
export const ProgressGrid = ({ project, rows, departments, onEditPercent }) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const canSetPercent = useCanSetPercent(project.id);
  const { labelWidth, cellWidth } = getColumnWidths(useWindowDimensions(), rows, departments);
  const risks = rows.map(({ node, percent }) =>
    isProjectInProgress(project) ? getNodeRisk(node, percent, today) : null,
  );
  const hasDepartments = departments.length > 0;
  const openNode = node => navigation.push('Project', { projectId: project.id, nodeId: node.id });

  return (
    <Card className="flex-row pb-2.5 pl-3 pr-2 pt-1">
      <View className={hasDepartments ? 'pt-8' : 'grow pt-1.5'} style={{ width: labelWidth }}>
        {rows.map((row, index) => (
          <GridRowLabel
            key={row.node.id}
            row={row}
            risk={risks[index]}
            today={today}
            onPress={() => openNode(row.node)}
          />
        ))}
      </View>
      {hasDepartments && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {departments.map(({ name }, columnIndex) => (
            <View key={name} style={{ width: cellWidth }}>
              <View className="h-8 justify-end pb-0.5">
                <Text
                  variant="small"
                  color="muted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                  className="text-center"
                >
                  {name}
                </Text>
              </View>
              {rows.map(({ node, cells }, rowIndex) => {
                const cell = cells[columnIndex];
                return (
                  <GridCell
                    key={node.id}
                    label={`${node.title}, ${name}`}
                    cell={cell}
                    risk={risks[rowIndex]}
                    onPress={() =>
                      canSetPercent(cell.record) ? onEditPercent(cell.record) : openNode(node)
                    }
                  />
                );
              })}
            </View>
          ))}
        </ScrollView>
      )}
    </Card>
  );
};
