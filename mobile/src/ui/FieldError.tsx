import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { tones } from '../theme';
import { AppText } from './AppText';

/** Shows and announces a validation message; renders nothing while `message` is undefined. */
export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="label" color={tones.danger.text}>
      {message}
    </AppText>
  );
}
