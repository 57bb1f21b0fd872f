import type { ReactElement } from 'react';

import { Field } from '../../ui/Field';
import { Pill, PillGroup } from '../../ui/Pill';

type Props<T> = { label: string; options: readonly T[]; nameOf: (option: T) => string; hint?: string; error?: string };

type OneProps<T> = Props<T> & { value: T | undefined; onChange: (value: T) => void };

export function OneOf<T>({ label, options, nameOf, hint, error, value, onChange }: OneProps<T>): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <PillGroup label={label}>
        {options.map((option) => (
          <Pill
            key={String(option)}
            label={nameOf(option)}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </PillGroup>
    </Field>
  );
}

type AnyProps<T> = Props<T> & { value: T[]; onChange: (value: T[]) => void };

export function AnyOf<T>({ label, options, nameOf, hint, error, value, onChange }: AnyProps<T>): ReactElement {
  const toggle = (tapped: T): void =>
    onChange(options.filter((option) => value.includes(option) !== (option === tapped)));
  return (
    <Field label={label} hint={hint} error={error}>
      <PillGroup label={label} role="group">
        {options.map((option) => (
          <Pill
            key={String(option)}
            role="checkbox"
            label={nameOf(option)}
            chosen={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </PillGroup>
    </Field>
  );
}
