import type { Inspection } from '@treadlight/domain/inspection';
import { POSITION_LABELS } from '@treadlight/domain/position';
import { computeOverallRating } from '@treadlight/domain/rating';

import { useAccount } from '../../data/account';
import { invalidateServerQueries } from '../../data/query-client';
import { useVehicle } from '../../data/vehicles';
import { useNow } from '../../services/clock';
import { formatDateTime } from '../../ui/format-date';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TopBar } from '../../ui/TopBar';
import { DisclaimerNote } from '../disclaimer/DisclaimerNote';
import { MarkingsSection } from '../markings/MarkingsSection';
import { NotesSection } from '../notes/NotesSection';
import { PhotosSection } from '../photos/PhotosSection';
import { RestrictionNotice } from '../plan/RestrictionNotice';
import { getPositionRestriction } from '../plan/restrictions';
import { ScanUsage } from '../plan/ScanUsage';
import { InspectionReportButton } from '../sharing/InspectionReportButton';
import { InspectionTyreNotices } from '../tyres/InspectionTyreNotices';
import { InspectedTyreLink } from '../tyres/TyreLinks';
import { DeleteInspectionButton } from './DeleteInspectionButton';
import { FindingsSection } from './FindingsSection';
import { InspectionLoader } from './InspectionLoader';
import { QualitySection } from './QualitySection';
import { RatingSummary } from './RatingSummary';
import { ResultAction } from './ResultAction';
import { SeekProfessionalBanner } from './SeekProfessionalBanner';
import { UnfinishedStatusCard } from './UnfinishedStatusCard';

export function ResultScreen() {
  return <InspectionLoader>{(inspection) => <Result inspection={inspection} />}</InspectionLoader>;
}

function Result({ inspection }: { inspection: Inspection }) {
  const now = useNow();
  const vehicle = useVehicle(inspection.vehicleId).data;
  const entitlement = useAccount().data?.entitlement;
  const restriction =
    vehicle && entitlement
      ? getPositionRestriction(entitlement.plan, vehicle, inspection.position)
      : null;
  const isEditable = restriction === null;
  const rating = inspection.status === 'done' ? computeOverallRating(inspection, now) : null;

  return (
    <Screen
      topBar={<TopBar title="Result" />}
      footer={<ResultAction inspection={inspection} isEditable={isEditable} />}
      onRefresh={invalidateServerQueries}
    >
      {rating === 'seek_professional' && <SeekProfessionalBanner />}
      <ScreenTitle
        overline={vehicle?.nickname ?? 'Tyre check'}
        title={POSITION_LABELS[inspection.position]}
        description={formatDateTime(inspection.capturedAt)}
      />
      <InspectionTyreNotices inspection={inspection} />
      {rating ? (
        <>
          <RatingSummary inspection={inspection} rating={rating} />
          <FindingsSection inspection={inspection} />
          <MarkingsSection inspection={inspection} isEditable={isEditable} />
          <QualitySection qualityNotes={inspection.qualityNotes} />
        </>
      ) : (
        <>
          <UnfinishedStatusCard inspection={inspection} />
          <PhotosSection inspection={inspection} />
        </>
      )}
      {inspection.status !== 'uploading' && (
        <NotesSection inspection={inspection} isEditable={isEditable} />
      )}
      <InspectedTyreLink inspection={inspection} />
      {restriction && <RestrictionNotice restriction={restriction} />}
      <DisclaimerNote />
      {entitlement && <ScanUsage entitlement={entitlement} />}
      <InspectionReportButton inspection={inspection} />
      <DeleteInspectionButton inspection={inspection} />
    </Screen>
  );
}
