import { useField } from 'formik';
import { View } from 'react-native';
import { UNITS, type Unit } from '../../models/records';
import { layout } from '../../styles/layout';
import { ask } from '../../utils/device/dialogs';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { fieldStyles } from './fieldStyles';

interface UnitFieldProps {
  name: string;
  spokenLabel?: string;
}

export function UnitField({ name, spokenLabel = 'Unit' }: UnitFieldProps) {
  const [{ value }, , { setValue }] = useField<Unit>(name);

  async function choose() {
    const chosen = await ask({
      title: 'Unit',
      choices: UNITS.map(unit => ({
        label: unit,
        value: unit,
        tone: unit === value ? 'primary' : 'quiet',
      })),
    });
    if (chosen) setValue(chosen);
  }

  return (
    <View style={[fieldStyles.field, layout.fill]}>
      <AppText variant="label">Unit</AppText>
      <Tappable
        aria-label={`${spokenLabel}: ${value}`}
        style={[fieldStyles.frame, layout.row]}
        onPress={choose}
      >
        <AppText style={layout.fill}>{value}</AppText>
        <Icon name="chevron-down" size={16} />
      </Tappable>
    </View>
  );
}
