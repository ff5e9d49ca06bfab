import { useState, type ReactElement } from 'react';

import { AppButton } from '../common/AppButton';
import { RowGroup } from '../form/RowGroup';

const PAGE_SIZE = 8;

/** A RowGroup for a list that a file can make very long. */
export function PagedRowGroup<Item>({
  items,
  renderItem,
}: {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>{items.slice(0, shownCount).map(renderItem)}</RowGroup>
      {items.length > shownCount && (
        <AppButton
          variant="text"
          label={`Show more (${items.length - shownCount})`}
          onPress={() => setShownCount(2 * shownCount)}
        />
      )}
    </>
  );
}
