import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMinutes } from '@postreel/functions/domain/format';
import { sumMinutes } from '@postreel/functions/domain/workHours/totals';
import { BarRow } from '../../components/charts/BarRow';
import { getProjectColor } from '../../components/ProjectCover';
import { selectHoursProjectName } from '../../store/workHours/selectors';

const ProjectTotal = ({ total: { id, minutes }, totalMinutes }) => (
  <BarRow
    label={useSelector(state => selectHoursProjectName(state, id))}
    valueText={formatMinutes(minutes)}
    fraction={minutes / totalMinutes}
    color={getProjectColor(id)}
  />
);

/** Each project's share of `totals`, a list of `{ id: projectId, minutes }`. */
export const ProjectTotals = ({ totals }) => {
  const totalMinutes = sumMinutes(totals);
  return (
    <View>
      {totals.map(total => (
        <ProjectTotal key={total.id} total={total} totalMinutes={totalMinutes} />
      ))}
    </View>
  );
};
