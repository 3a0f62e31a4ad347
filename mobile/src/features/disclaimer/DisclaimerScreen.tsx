import { useAcceptDisclaimer } from '../../data/account';
import { useSignOut } from '../../data/auth';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Wordmark } from '../../ui/Wordmark';
import { DisclaimerList } from './DisclaimerList';

export function DisclaimerScreen() {
  const acceptDisclaimer = useAcceptDisclaimer();
  const signOut = useSignOut();
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={acceptDisclaimer.error ?? signOut.error} />
          <Button
            label="Accept and continue"
            icon="check"
            isLoading={acceptDisclaimer.isPending}
            onPress={acceptDisclaimer.mutate}
          />
        </>
      }
    >
      <Wordmark />
      <ScreenTitle
        overline="Before your first check"
        title="Safety disclaimer"
        description="Please read what Treadlight can and can't tell you."
      />
      <DisclaimerList />
      <Button
        label="Decline and sign out"
        variant="text"
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
    </Screen>
  );
}
