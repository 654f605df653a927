import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

const EXAMPLES = {
  deliveries: [
    ['Episode', 'Title', 'Due date'],
    ['1', 'IMF master', '15/02/2027'],
    ['2', '5.1 mix', '1 Mar 2027'],
  ],
  drives: [
    ['Label', 'Size', 'Location'],
    ['HDD-014', '4000', 'Shelf 2'],
    ['KSH001L8', '12 TB', 'Vault'],
  ],
};

export const ExampleTable = ({ kind }) => (
  <Card
    accessible
    role="img"
    aria-label={`Example with the columns ${EXAMPLES[kind][0].join(', ')}`}
    className="overflow-hidden"
  >
    {EXAMPLES[kind].map((cells, rowIndex) => (
      <View
        key={rowIndex}
        className={`flex-row gap-2 px-3 py-2 ${rowIndex === 0 ? 'bg-neutral' : 'border-t border-border'}`}
      >
        {cells.map(cell => (
          <Text
            key={cell}
            variant={rowIndex === 0 ? 'label' : 'caption'}
            numberOfLines={1}
            className="flex-1"
          >
            {cell}
          </Text>
        ))}
      </View>
    ))}
  </Card>
);
