import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDate } from '@postreel/functions/domain/format';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useMemberOptions } from '../../components/form/options';
import { ProjectFilterChip } from '../../components/ProjectFilterChip';
import { DateSheet } from '../../components/sheets/DateSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { selectToday } from '../../store/clock/clockSlice';
import { selectMemberName } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';

export const EMPTY_FILTER = { projectId: null, authorUid: null, date: null };

const CHIPS = [
  { field: 'authorUid', title: 'Person', icon: 'person-outline' },
  { field: 'date', title: 'Date', icon: 'event' },
];

/** The words for each value of `filter`; null where it is not set. */
export function useFilterLabels({ projectId, authorUid, date }) {
  const today = useSelector(selectToday);
  return {
    projectId: useSelector(state => projectId && selectProject(state, projectId)?.name),
    authorUid: useSelector(state => authorUid && selectMemberName(state, authorUid)),
    date: date && formatDate(date, today),
  };
}

export const LogFilters = ({ filter, onChange }) => {
  const labels = useFilterLabels(filter);
  const memberOptions = useMemberOptions();
  const [openChip, setOpenChip] = useState(null);
  const sheetProps = openChip && {
    title: openChip.title,
    value: filter[openChip.field],
    onSelect: value => onChange({ ...filter, [openChip.field]: value }),
    onClose: () => setOpenChip(null),
  };

  return (
    <View className="flex-row items-center">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <View className="max-w-[200px]">
          <ProjectFilterChip
            projectId={filter.projectId}
            onChange={projectId => onChange({ ...filter, projectId })}
          />
        </View>
        {CHIPS.map(chip => (
          <View key={chip.field} className="max-w-[200px]">
            <Chip
              role="button"
              label={labels[chip.field] || chip.title}
              icon={chip.icon}
              isSelected={filter[chip.field] !== null}
              onPress={() => setOpenChip(chip)}
            />
          </View>
        ))}
      </ScrollView>
      {Object.values(filter).some(Boolean) && (
        <Button
          variant="link"
          label="Clear"
          className="pl-2 pr-4"
          onPress={() => onChange(EMPTY_FILTER)}
        />
      )}
      {openChip?.field === 'date' && <DateSheet {...sheetProps} />}
      {openChip?.field === 'authorUid' && (
        <OptionSheet
          {...sheetProps}
          options={[{ value: null, label: 'Everyone' }, ...memberOptions]}
        />
      )}
    </View>
  );
};
