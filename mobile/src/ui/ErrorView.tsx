import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorView({ title = "We couldn't load this", message, onRetry }: ErrorViewProps) {
  return (
    <EmptyView icon="alert-circle" tone="neutral" title={title} message={message}>
      {onRetry && (
        <Button label="Try again" icon="refresh-cw" variant="outline" onPress={onRetry} />
      )}
    </EmptyView>
  );
}
