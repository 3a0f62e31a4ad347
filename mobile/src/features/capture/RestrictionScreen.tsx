import { openPlan } from '../../navigation/navigate';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import type { Restriction } from '../plan/restrictions';

interface RestrictionScreenProps {
  restriction: Restriction;
  onClose: () => void;
}

export function RestrictionScreen({ restriction, onClose }: RestrictionScreenProps) {
  return (
    <Screen
      topBar={<TopBar backIcon="x" onBack={onClose} />}
      footer={<Button role="link" label={restriction.actionLabel} icon="zap" onPress={openPlan} />}
    >
      <EmptyView icon="lock" title={restriction.title} message={restriction.message} />
    </Screen>
  );
}
