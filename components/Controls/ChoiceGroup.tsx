import {View} from 'react-native';
import {RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import Section from './Section';
import Touchable from './Touchable';

interface ChoiceGroupProps<Value> {
  label: string;
  hint?: string;
  options: {value: Value; label: string}[];
  value: NoInfer<Value> | null;
  disabled?: boolean;
  onChange(value: Value): void;
}

/** Radio buttons that share a line and wrap when their labels need more room. */
const ChoiceGroup = <Value,>({
  label,
  hint,
  options,
  value,
  disabled,
  onChange,
}: ChoiceGroupProps<Value>) => {
  const styles = useStyles();
  return (
    <Section title={label} hint={hint} layout="plain">
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              disabled={disabled}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => onChange(option.value)}>
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
};

const useStyles = createThemedStyles(colors => ({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
  selectedOption: {backgroundColor: colors.primary},
}));

export default ChoiceGroup;
