import { formatTyreName } from '@treadlight/domain/tyres/labels';
import { router } from 'expo-router';

import { invalidateServerQueries } from '../../data/query-client';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TopBar } from '../../ui/TopBar';
import { RestrictionNotice } from '../plan/RestrictionNotice';
import { getPositionRestriction } from '../plan/restrictions';
import { DepthSection } from '../tread-depth/DepthSection';
import { IdentityQuestionNotice } from './IdentityQuestionNotice';
import { SeenWarningNotice } from './SeenWarningNotice';
import { StandingWarningNotice } from './StandingWarningNotice';
import { formatTyreLocation } from './tyre-text';
import { TyreChips } from './TyreChips';
import { TyreFacts } from './TyreFacts';
import { TyreInspectionsSection } from './TyreInspectionsSection';
import { TyreLoader, type LoadedTyre } from './TyresLoader';

export function TyreScreen() {
  return <TyreLoader>{(loaded) => <TyreDetail {...loaded} />}</TyreLoader>;
}

function TyreDetail({ vehicle, entitlement, tyre }: LoadedTyre) {
  const restriction =
    tyre.position && getPositionRestriction(entitlement.plan, vehicle, tyre.position);
  const canLogDepth = tyre.position !== null && restriction === null;
  const openDepthForm = () => router.push(`/vehicles/${vehicle.id}/tyres/${tyre.id}/depth`);

  return (
    <Screen
      topBar={<TopBar title={tyre.position ? 'Fitted tyre' : 'Tyre off the car'} />}
      footer={canLogDepth && <Button label="Log tread depth" icon="plus" onPress={openDepthForm} />}
      onRefresh={invalidateServerQueries}
    >
      <ScreenTitle
        overline={vehicle.nickname}
        title={formatTyreLocation(tyre)}
        description={formatTyreName(tyre) ?? undefined}
      />
      <TyreChips tyre={tyre} />
      <StandingWarningNotice vehicle={vehicle} tyre={tyre} />
      <IdentityQuestionNotice vehicle={vehicle} tyre={tyre} />
      {restriction && <RestrictionNotice restriction={restriction} />}
      <DepthSection vehicleId={vehicle.id} readings={tyre.depthReadings} />
      <TyreInspectionsSection vehicleId={vehicle.id} tyre={tyre} />
      <SeenWarningNotice vehicle={vehicle} tyre={tyre} />
      <TyreFacts tyre={tyre} />
    </Screen>
  );
}
