import { View } from 'react-native';
import { formatDatePattern } from '@postreel/functions/domain/format';
import { CheckRow } from '../../components/CheckRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';

function formatDayAndMonth(day, month) {
  return formatDatePattern(`2000-${month.padStart(2, '0')}-${day.padStart(2, '0')}`, 'd MMMM');
}

/** `dateText` is a cell whose first two numbers could each be the month. */
export const DateOrderQuestion = ({ dateText, value, isDisabled, onChange }) => {
  const [first, second] = dateText.match(/\d+/g);
  const choices = [
    { dateOrder: 'day_first', title: formatDayAndMonth(first, second), subtitle: 'Day first' },
    { dateOrder: 'month_first', title: formatDayAndMonth(second, first), subtitle: 'Month first' },
  ];
  const question = `Which day is ${dateText}?`;
  return (
    <View role="radiogroup" aria-label={question}>
      <SectionHeader title={question} />
      <RowGroup>
        {choices.map(({ dateOrder, ...texts }) => (
          <CheckRow
            key={dateOrder}
            role="radio"
            {...texts}
            isChecked={value === dateOrder}
            isDisabled={isDisabled}
            onPress={() => onChange(dateOrder)}
          />
        ))}
      </RowGroup>
    </View>
  );
};
