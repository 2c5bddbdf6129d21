import type { ReactElement } from 'react';
import { Footnote, ListGroup, SectionHeader } from '../../components';
import { useFormatters } from '../../formatting';

type RowSectionProps = { title: string; omittedRowCount?: number; children: ReactElement[] };

/** Renders nothing when it has no rows. */
export function RowSection({
  title,
  omittedRowCount = 0,
  children,
}: RowSectionProps): ReactElement | null {
  const { formatCount } = useFormatters();
  if (children.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
      {omittedRowCount > 0 && <Footnote>And {formatCount(omittedRowCount, 'more item')}</Footnote>}
    </>
  );
}
