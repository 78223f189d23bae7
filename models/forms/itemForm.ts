import { lazy, object } from 'yup';
import { tidy } from '../../utils/text';
import { MAX_LENGTH, RANGE } from '../limits';
import type { Id, ShoppingItem, Unit } from '../records';
import { nameField, numberField, readNumber } from './fields';

interface ItemValues {
  name: string;
  quantity: string;
  unit: Unit;
}

export type ItemDraft = Pick<ShoppingItem, 'id' | 'name' | 'totalQty' | 'unit'>;

export const NEW_ITEM: ItemValues = { name: '', quantity: '1', unit: 'pcs' };

export const itemSchema = lazy(({ unit }: ItemValues) =>
  object({
    name: nameField(MAX_LENGTH.itemName),
    quantity: numberField({ ...RANGE.quantity, unit }),
  }),
);

export function itemDraft(id: Id, values: ItemValues): ItemDraft {
  const { name, quantity, unit } = values;
  const totalQty = readNumber(quantity, { ...RANGE.quantity, unit });
  return { id, name: tidy(name), totalQty, unit };
}
