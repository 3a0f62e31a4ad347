import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TitledSection } from '../../ui/TitledSection';
import { Wordmark } from '../../ui/Wordmark';
import { DisclaimerList } from '../disclaimer/DisclaimerList';
import { ReminderSection } from '../reminders/ReminderSection';
import { ExportSection } from '../sharing/ExportSection';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DeleteAccountButton } from './DeleteAccountButton';

export function SettingsScreen() {
  return (
    <Screen>
      <Wordmark />
      <ScreenTitle overline="Your account" title="Settings" />
      <AccountSection />
      <ReminderSection />
      <TitledSection title="Safety disclaimer">
        <DisclaimerList />
      </TitledSection>
      <AboutSection />
      <ExportSection />
      <DeleteAccountButton />
    </Screen>
  );
}
