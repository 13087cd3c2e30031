import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. A long list uses `VirtualListCard`. */
export function ListCard({
  children,
  dividerInset = spacing.xl,
}: {
  children: ReactNode;
  dividerInset?: number;
}): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
