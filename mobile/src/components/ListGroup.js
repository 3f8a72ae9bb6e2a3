import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with dividers between them. */
export default function ListGroup({ children, ...cardProps }) {
  return (
    <Card flush {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={14} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
