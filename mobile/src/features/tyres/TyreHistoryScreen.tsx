import { useTyreInspections } from '../../data/tyres';
import { EmptyView } from '../../ui/EmptyView';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TopBar } from '../../ui/TopBar';
import { InspectionList } from '../history/InspectionList';
import { formatTyreLocation } from './tyre-text';
import { TyreInspectionRow } from './TyreInspectionRow';
import { TyreLoader, type LoadedTyre } from './TyresLoader';

export function TyreHistoryScreen() {
  return <TyreLoader>{(loaded) => <TyreHistory {...loaded} />}</TyreLoader>;
}

function TyreHistory({ vehicle, tyre }: LoadedTyre) {
  const query = useTyreInspections(vehicle.id, tyre);
  return (
    <Screen isScrollable={false} topBar={<TopBar />}>
      <InspectionList
        query={query}
        header={
          <ScreenTitle
            overline={formatTyreLocation(tyre)}
            title="This tyre's checks"
            description="At every corner it has been on, newest first."
          />
        }
        emptyView={
          <EmptyView
            icon="disc"
            title="No checks for this tyre yet"
            message="Its results will be kept here."
          />
        }
        renderRow={(inspection) => <TyreInspectionRow inspection={inspection} />}
      />
    </Screen>
  );
}
