import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePlanner } from '../../context/PlannerContext';
import { MAX_RECIPE_ROWS } from '../../models/limits';
import type { Id } from '../../models/records';
import { layout } from '../../styles/layout';
import { palette } from '../../styles/palette';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { fieldStyles } from '../forms/fieldStyles';

interface RecipeRowsProps<Row> {
  name: string;
  title: string;
  hint?: string;
  /** What one row is called: "ingredient" or "step". */
  noun: string;
  blankRow: Row;
  renderRow: (row: {
    path: string;
    number: number;
    isNew: boolean;
  }) => ReactNode;
}

/** A list in the dish form that grows and shrinks by the row. */
export function RecipeRows<Row extends object>({
  name,
  title,
  hint,
  noun,
  blankRow,
  renderRow,
}: RecipeRowsProps<Row>) {
  const { newId } = usePlanner();
  const [{ value: rows }, , { setValue }] =
    useField<(Row & { id: Id })[]>(name);
  const [addedId, setAddedId] = useState<Id | null>(null);

  function add() {
    const id = newId();
    setAddedId(id);
    setValue([...rows, { ...blankRow, id }]);
  }

  return (
    <Card title={title} hint={hint}>
      {rows.map((row, index) => (
        <View key={row.id} style={[fieldStyles.entry, fieldStyles.row]}>
          <View style={[layout.fill, fieldStyles.field]}>
            {renderRow({
              path: `${name}[${index}]`,
              number: index + 1,
              isNew: row.id === addedId,
            })}
          </View>
          <IconButton
            icon="x"
            label={`Remove ${noun} ${index + 1}`}
            colour={palette.muted}
            style={fieldStyles.besideInput}
            onPress={() => setValue(rows.filter(other => other !== row))}
          />
        </View>
      ))}
      {rows.length < MAX_RECIPE_ROWS ? (
        <Button tone="quiet" icon="plus" label={`Add ${noun}`} onPress={add} />
      ) : (
        <AppText variant="detail" colour={palette.muted}>
          {`A dish can have at most ${MAX_RECIPE_ROWS} ${noun}s`}
        </AppText>
      )}
    </Card>
  );
}
