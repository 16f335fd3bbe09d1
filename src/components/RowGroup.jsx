import { Children } from 'react';
import { View } from 'react-native';
import Card from './Card';

/** A card of rows with a divider between them. */
const RowGroup = ({ children, ...viewProps }) => (
  <Card className="">
    <View className="overflow-hidden rounded-card" {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={row.key}
          className={`border-border ${index > 0 ? 'border-t' : ''}`}
        >
          {row}
        </View>
      ))}
    </View>
  </Card>
);

export default RowGroup;
