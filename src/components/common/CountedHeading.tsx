import type { ReactElement } from 'react';

import { AppText } from './AppText';

/** The heading of a list, such as "Profiles (3)". */
export function CountedHeading({ title, count }: { title: string; count: number }): ReactElement {
  return <AppText variant="strong" role="heading">{`${title} (${count})`}</AppText>;
}
