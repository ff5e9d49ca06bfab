import type { ComponentProps, ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSnapshot } from '../../hooks/useStore';
import type { CollectionKey } from '../../models/schema/savedData';
import { EmptyState } from './EmptyState';

interface Props extends ComponentProps<typeof EmptyState> {
  collectionKey: CollectionKey;
}

/** The EmptyState of a saved collection, unless it is empty only because its files were not read. */
export function EmptyCollectionState({ collectionKey, ...props }: Props): ReactElement {
  const { storage } = useServices();
  const hasUnreadItems = useSnapshot(storage.problems.subscribe, () =>
    storage.getUnreadProblems().some(({ key }) => key === collectionKey),
  );
  return hasUnreadItems ? (
    <EmptyState
      icon={props.icon}
      title="This list could not be read"
      action={{ label: 'Try again', onPress: () => void storage.loadUnreadFiles() }}
    />
  ) : (
    <EmptyState {...props} />
  );
}
