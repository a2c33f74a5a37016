import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import type { RouteLine } from '@/domain/apiTypes';
import { describeSeasonalClosure } from '@/utils/routeLabels';

export function SeasonalClosureNotices({ line }: { line: RouteLine }): ReactNode {
  return line.seasonalClosures?.map((closure, index) => (
    <Notice
      key={index}
      tone="warning"
      icon="snow-outline"
      title="Seasonal road"
      message={describeSeasonalClosure(closure)}
    />
  ));
}
