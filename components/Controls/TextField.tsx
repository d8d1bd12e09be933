import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {useState} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {RADIUS, SIZES, SPACING} from '../../styles/metrics';
import {createThemedStyles, useAppColorScheme, useColors} from '../../styles/theme';
import {MAX_TEXT_SCALE, TYPOGRAPHY} from '../../styles/typography';
import type {ErrorCode} from '../../types/errors';
import AppText from './AppText';
import IconButton from './IconButton';
import {useAnnouncement} from './useAnnouncement';
import {useScrollIntoView} from './useScrollIntoView';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  /** The form's schema gives error codes as its messages; see `createFieldSchema`. */
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Hides the text and adds a reveal toggle. */
  isSecret?: boolean;
}

const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isSecret,
  ...inputProps
}: TextFieldProps<Values, Output>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const errorText = fieldState.error && t(`errors.${fieldState.error.message as ErrorCode}`);
  useAnnouncement(errorText);
  // The system scrolls only the focused input into view, which can leave its error below the edge.
  const fieldRef = useScrollIntoView(isFocused && fieldState.invalid);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <AppText aria-hidden variant="overline" color="textMuted">
        {label}
      </AppText>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={errorText ?? hint}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={useAppColorScheme()}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.default}
          placeholderTextColor={useColors().textMuted}
          secureTextEntry={isSecret && !isRevealed}
          {...inputProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          style={[
            styles.input,
            isSecret && styles.secretInput,
            fieldState.invalid && styles.invalidInput,
          ]}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? faEyeSlash : faEye}
            label={t(isRevealed ? 'common.hide' : 'common.reveal')}
            style={styles.revealButton}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {errorText ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorText}
        </AppText>
      ) : null}
      {hint && !errorText ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: {gap: SPACING.sm},
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  secretInput: {paddingRight: SIZES.touchTarget},
  invalidInput: {borderWidth: 2, borderColor: colors.danger},
  revealButton: {position: 'absolute', top: 0, right: 0, bottom: 0},
}));

export default TextField;
