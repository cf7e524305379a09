import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui';

/** A PageHeading above a card. */
export function ReviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-14 w-14 rounded-full" />
      <Skeleton className="h-8 w-3/4 rounded-input" />
      <Skeleton className="mb-10 h-5 rounded-full" />
      <Skeleton className="h-48 rounded-card" />
    </SkeletonGroup>
  );
}
