import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  children: ReactNode;
  testID?: string;
}

/** One card with a divider between its rows. */
export function RowGroup({ children, testID }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card isPadded={false} testID={testID}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
