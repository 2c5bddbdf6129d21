import type { ReactElement } from 'react';
import { GroupLabel, ListGroup } from '../../components';
import { EmailActivityRow } from '../emailActivity/EmailActivityRow';
import { ForwardingRow } from '../forwarding/ForwardingRow';
import { MinimumPriceRow } from './MinimumPriceRow';

export function EmailImportGroup(): ReactElement {
  return (
    <>
      <GroupLabel title="Order emails" />
      <ListGroup>
        <ForwardingRow />
        <EmailActivityRow />
        <MinimumPriceRow />
      </ListGroup>
    </>
  );
}
