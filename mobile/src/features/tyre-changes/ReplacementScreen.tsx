import { zodResolver } from '@hookform/resolvers/zod';
import { POSITIONS } from '@treadlight/domain/position';
import { replacementSchema } from '@treadlight/domain/tyres/tyre-change';
import { useLocalSearchParams } from 'expo-router';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { FormTextField } from '../../ui/FormTextField';
import { TyresLoader, type LoadedTyres } from '../tyres/TyresLoader';
import { changeTimingSchema, useDefaultTiming } from './change-timing';
import { ChangeFormLayout } from './ChangeFormLayout';
import { PositionPicker } from './PositionPicker';

const formSchema = replacementSchema.extend(changeTimingSchema.shape);

export function ReplacementScreen() {
  return <TyresLoader>{(loaded) => <ReplacementForm {...loaded} />}</TyresLoader>;
}

function ReplacementForm(loaded: LoadedTyres) {
  const { position: positionParameter } = useLocalSearchParams();
  const defaultPositions = POSITIONS.filter(
    (position) => positionParameter === 'all' || positionParameter === position,
  );
  const defaultTiming = useDefaultTiming();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      kind: 'replacement' as const,
      positions: defaultPositions,
      setName: '',
      ...defaultTiming,
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'positions' });

  return (
    <FormProvider {...form}>
      <ChangeFormLayout
        {...loaded}
        kind="replacement"
        description="Which corners got a different tyre? The old ones keep their history."
      >
        <PositionPicker
          positions={field.value}
          onChange={field.onChange}
          errorMessage={fieldState.error?.message}
        />
        <FormTextField
          control={form.control}
          name="setName"
          label="Name for these tyres (optional)"
          placeholder="Such as Winter"
          autoCapitalize="sentences"
          returnKeyType="done"
        />
      </ChangeFormLayout>
    </FormProvider>
  );
}
