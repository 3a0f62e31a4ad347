import { useRestorePremium } from '../../data/billing';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Notice } from '../../ui/Notice';

export function RestoreAction() {
  const restore = useRestorePremium();
  return (
    <>
      <AppText variant="label">
        Premium renews each month until you cancel it in your app store. If it ends, nothing is
        deleted: extra vehicles and rear tyres become read-only.
      </AppText>
      <ErrorNotice error={restore.error} />
      {restore.data === 'restored' && (
        <Notice tone="success" message="Premium has been restored." />
      )}
      {restore.data === 'not_found' && (
        <Notice message="We found no active subscription to restore." />
      )}
      <Button
        label="Restore purchase"
        icon="rotate-ccw"
        variant="outline"
        isLoading={restore.isPending}
        onPress={restore.mutate}
      />
    </>
  );
}
