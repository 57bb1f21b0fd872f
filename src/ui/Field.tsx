import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTextScale } from '../theme/textScale';
import { FONT, RADIUS, SPACE, TOUCH_SIZE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { useAnnouncement } from './useAnnouncement';
import { AppText } from './AppText';

type Props = { label: string; hint?: string; error?: string };

const INPUT_FONT_SIZE = 16;

/** A label over any control, with its hint or error beneath. */
export function Field({ label, hint, error, children }: PropsWithChildren<Props>): ReactElement {
  useAnnouncement(error);
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText kind="overline" muted>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText kind="captionStrong" role="alert" color={palette.danger.ink}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText kind="caption" muted>
          {hint}
        </AppText>
      )}
    </View>
  );
}

type TextFieldProps = Props & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const look = {
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: error === undefined ? palette.muted : palette.danger.ink,
    fontSize: INPUT_FONT_SIZE * useTextScale().toApply,
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={palette.muted}
        style={[styles.input, input.multiline && styles.tall, look]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    minHeight: TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    padding: SPACE.md,
    fontFamily: FONT.regular,
  },
  tall: { minHeight: 2 * TOUCH_SIZE, textAlignVertical: 'top' },
});
