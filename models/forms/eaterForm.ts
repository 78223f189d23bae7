import { object, string } from 'yup';
import { tidy } from '../../utils/text';
import { MAX_LENGTH, RANGE } from '../limits';
import type { Eater, Id } from '../records';
import { nameField, numberField, readNumber } from './fields';

export interface EaterValues {
  name: string;
  formatId: Id;
  portionScale: string;
  colour: string;
}

export type EaterDraft = Omit<Eater, 'createdAt'>;

export const eaterSchema = object({
  name: nameField(MAX_LENGTH.eaterName),
  formatId: string().required('Choose a box'),
  portionScale: numberField(RANGE.portionScale),
});

export function eaterValues(
  eater: Eater | undefined,
  newColour: string,
): EaterValues {
  return {
    name: eater?.name ?? '',
    formatId: eater?.formatId ?? '',
    portionScale: String(eater?.portionScale ?? 1),
    colour: eater?.colour ?? newColour,
  };
}

export function eaterDraft(eaterId: Id, values: EaterValues): EaterDraft {
  return {
    ...values,
    id: eaterId,
    name: tidy(values.name),
    portionScale: readNumber(values.portionScale, RANGE.portionScale),
  };
}
