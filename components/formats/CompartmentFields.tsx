import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { palette } from '../../styles/palette';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { fieldStyles } from '../forms/fieldStyles';
import { TextField } from '../forms/TextField';

interface CompartmentFieldsProps {
  index: number;
  name: string;
  onRedraw: () => void;
  onDelete: () => void;
}

export function CompartmentFields({
  index,
  name,
  onRedraw,
  onDelete,
}: CompartmentFieldsProps) {
  const path = `compartments[${index}]`;
  return (
    <View style={fieldStyles.entry}>
      <View style={layout.row}>
        <AppText variant="name" style={layout.fill}>
          {name}
        </AppText>
        <IconButton
          icon="move"
          size={20}
          label={`Move or resize ${name}`}
          onPress={onRedraw}
        />
        <IconButton
          icon="trash-2"
          size={20}
          label={`Delete ${name}`}
          colour={palette.muted}
          onPress={onDelete}
        />
      </View>
      <View style={fieldStyles.row}>
        <TextField
          inRow
          name={`${path}.capacityMl`}
          label="Capacity (ml)"
          spokenLabel={`Capacity (ml) of compartment ${index + 1}`}
          keyboard="whole"
        />
        <TextField
          inRow
          name={`${path}.label`}
          label="Label"
          spokenLabel={`Label of compartment ${index + 1}`}
          placeholder="Optional"
        />
      </View>
    </View>
  );
}
