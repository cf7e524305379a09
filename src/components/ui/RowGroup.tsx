import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

export function RowDivider(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card with a divider between its direct children. For long lists, use GroupedList. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
