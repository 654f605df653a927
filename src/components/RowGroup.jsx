import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

export const Divider = () => <View className="h-px bg-border" />;

/** A card of rows with a line between each two. */
export const RowGroup = ({ children }) => (
  <Card className="px-3.5 py-0.5">
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);
