import { useField } from 'formik';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { OptionChip } from '../common/OptionChip';
import { fieldStyles } from './fieldStyles';

interface ChoiceFieldProps {
  name: string;
  label: string;
  /** Each stored value and its words. */
  options: Record<string, string>;
}

export function ChoiceField({ name, label, options }: ChoiceFieldProps) {
  const [{ value }, , { setValue }] = useField<string>(name);
  return (
    <View style={fieldStyles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={layout.chips}>
        {Object.entries(options).map(([option, words]) => (
          <OptionChip
            key={option}
            role="radio"
            label={words}
            chosen={option === value}
            onPress={() => setValue(option)}
          />
        ))}
      </View>
    </View>
  );
}
