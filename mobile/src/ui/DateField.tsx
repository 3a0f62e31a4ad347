import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { formatLocalDay } from '@treadlight/domain/tyres/record-day';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useNow } from '../services/clock';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { DateFieldProps } from './date-field-props';
import { formatLongDate } from './format-date';
import { Icon } from './Icon';
import { LabelledField } from './LabelledField';

export function DateField({ label, value, onChange, errorMessage }: DateFieldProps) {
  const now = useNow();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsPickerVisible(!isPickerVisible);
  };

  const handleChange = (event: DateTimePickerEvent, date?: Date) => {
    // Android shows a dialog that closes itself; the iOS calendar stays inline.
    if (Platform.OS === 'android') setIsPickerVisible(false);
    if (event.type === 'set' && date) onChange(formatLocalDay(date));
  };

  return (
    <LabelledField label={label} errorMessage={errorMessage}>
      <Card
        aria-label={`${label}, ${formatLongDate(value)}`}
        aria-expanded={isPickerVisible}
        onPress={togglePicker}
        style={styles.control}
      >
        <AppText style={styles.value}>{formatLongDate(value)}</AppText>
        <Icon name="calendar" color={colors.brand} />
      </Card>
      {isPickerVisible && (
        <DateTimePicker
          value={parseISO(value)}
          maximumDate={now}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          accentColor={colors.brand}
          onChange={handleChange}
        />
      )}
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  value: { flex: 1, fontSize: 16 },
});
