import type { Inspection } from '@treadlight/domain/inspection';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useInspection } from '../../data/inspections';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';

/** Renders `children` with the route's inspection, or a loading, error or not-found screen. */
export function InspectionLoader({
  children,
}: {
  children: (inspection: Inspection) => ReactNode;
}) {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  const query = useInspection(inspectionId);

  if (query.data) return children(query.data);
  if (query.data === null) return <NotFoundScreen title="Check not found" />;
  return (
    <Screen topBar={<TopBar />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
