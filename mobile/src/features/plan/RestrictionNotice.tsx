import { openPlan } from '../../navigation/navigate';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import type { Restriction } from './restrictions';

export function RestrictionNotice({ restriction }: { restriction: Restriction }) {
  return (
    <Notice icon="lock" title={restriction.title} message={restriction.message}>
      <Button
        role="link"
        label={restriction.actionLabel}
        icon="zap"
        variant="outline"
        onPress={openPlan}
      />
    </Notice>
  );
}
