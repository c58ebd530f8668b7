import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui';

export function EmailField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values>>,
) {
  return (
    <FormTextField
      autoComplete="email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={254}
      {...props}
    />
  );
}
