import { useField } from 'formik';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';
import { TickBox } from '../common/TickBox';

interface TickFieldProps {
  name: string;
  label: string;
}

export function TickField({ name, label }: TickFieldProps) {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      style={[layout.target, layout.row, layout.fill]}
      onPress={() => setValue(!value)}
    >
      <TickBox ticked={value} />
      <AppText style={layout.fill}>{label}</AppText>
    </Tappable>
  );
}
