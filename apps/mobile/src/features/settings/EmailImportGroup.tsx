import type { ReactElement } from 'react';
import { GroupLabel, ListGroup } from '../../components';
import { MinimumPriceRow } from './MinimumPriceRow';

export function EmailImportGroup(): ReactElement {
  return (
    <>
      <GroupLabel title="Order emails" />
      <ListGroup>
        <MinimumPriceRow />
      </ListGroup>
    </>
  );
}
