import { router } from 'expo-router';

import { Button } from '../ui/Button';
import { EmptyView } from '../ui/EmptyView';
import { Screen } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';

export function NotFoundScreen({ title = 'Page not found' }: { title?: string }) {
  return (
    <Screen
      topBar={<TopBar />}
      footer={<Button label="Go to Garage" icon="home" onPress={() => router.dismissTo('/')} />}
    >
      <EmptyView
        icon="search"
        tone="neutral"
        title={title}
        message="It may have been deleted, or the link may be wrong."
      />
    </Screen>
  );
}
