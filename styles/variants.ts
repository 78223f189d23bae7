import { clsx } from 'clsx';

type Variant<Sheet> = keyof Sheet | Partial<Record<keyof Sheet, boolean>>;
type NameIn<Given> = Given extends string ? Given : keyof Given;

/** The styles that apply, named as clsx takes class names. */
export function variants<Sheet, const Given extends Variant<Sheet>[]>(
  sheet: Sheet,
  ...names: Given
) {
  return clsx(names)
    .split(' ')
    .map(name => sheet[name as NameIn<Given[number]> & keyof Sheet]);
}
