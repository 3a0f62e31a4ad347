import { zodResolver } from '@hookform/resolvers/zod';
import { FRONT_TO_REAR_MOVES } from '@treadlight/domain/tyres/rotation-patterns';
import { rotationSchema } from '@treadlight/domain/tyres/tyre-change';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { TyresLoader, type LoadedTyres } from '../tyres/TyresLoader';
import { changeTimingSchema, useDefaultTiming } from './change-timing';
import { ChangeFormLayout } from './ChangeFormLayout';
import { RotationPicker } from './RotationPicker';

const formSchema = rotationSchema.extend(changeTimingSchema.shape);

export function RotationScreen() {
  return <TyresLoader>{(loaded) => <RotationForm {...loaded} />}</TyresLoader>;
}

function RotationForm(loaded: LoadedTyres) {
  const defaultTiming = useDefaultTiming();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { kind: 'rotation' as const, moves: FRONT_TO_REAR_MOVES, ...defaultTiming },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'moves' });

  return (
    <FormProvider {...form}>
      <ChangeFormLayout
        {...loaded}
        kind="rotation"
        description="How did the tyres move? The front of the car is at the top."
      >
        <RotationPicker
          moves={field.value}
          onChange={field.onChange}
          errorMessage={fieldState.error?.message}
        />
      </ChangeFormLayout>
    </FormProvider>
  );
}
