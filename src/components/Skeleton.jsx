import { View } from 'react-native';
import { Card } from './Card';

export const Skeleton = ({ rowCount = 4 }) => (
  <View accessible role="progressbar" aria-label="Loading" className="gap-3">
    {Array.from({ length: rowCount }, (_, index) => (
      <Card key={index} className="flex-row items-center gap-3 p-3.5">
        <View className="h-12 w-12 rounded-control bg-neutral" />
        <View className="flex-1 gap-2.5">
          <View className="h-3.5 w-3/5 rounded-full bg-neutral" />
          <View className="h-3 w-4/5 rounded-full bg-neutral" />
        </View>
      </Card>
    ))}
  </View>
);
