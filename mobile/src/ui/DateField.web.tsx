import { formatLocalDay } from '@treadlight/domain/tyres/record-day';
import type { CSSProperties } from 'react';

import { useNow } from '../services/clock';
import { colors, fonts, radii, sizes } from '../theme';
import type { DateFieldProps } from './date-field-props';
import { LabelledField } from './LabelledField';

export function DateField({ label, value, onChange, errorMessage }: DateFieldProps) {
  const now = useNow();
  const isInvalid = errorMessage !== undefined;
  return (
    <LabelledField label={label} errorMessage={errorMessage}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        max={formatLocalDay(now)}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...INPUT_STYLE, borderColor: isInvalid ? colors.danger : colors.border }}
      />
    </LabelledField>
  );
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.control,
  padding: '0 14px',
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.md,
  outlineColor: colors.brand,
  backgroundColor: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: 16,
};
