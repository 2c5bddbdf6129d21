import type { ReactElement } from 'react';
import { GroupLabel, ListGroup } from '../../components';
import { useAccount, useCommitMutations } from '../../sync';
import { EmailActivityRow } from '../emailActivity/EmailActivityRow';
import { ForwardingRow } from '../forwarding/ForwardingRow';
import { MinimumPriceRow } from './MinimumPriceRow';

export function EmailImportGroup(): ReactElement {
  const { settings } = useAccount();
  const commitMutations = useCommitMutations();
  return (
    <>
      <GroupLabel title="Order emails" />
      <ListGroup>
        <ForwardingRow />
        <EmailActivityRow />
        <MinimumPriceRow
          value={settings.minimumItemPrice}
          description="Cheaper things aren’t added automatically. Items you already have stay."
          onChange={(minimumItemPrice) =>
            commitMutations({ type: 'updateSettings', changes: { minimumItemPrice } })
          }
        />
      </ListGroup>
    </>
  );
}
