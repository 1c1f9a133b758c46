import { isRefusal } from '../refusals';

import * as yup from 'yup';

// The building blocks of reply schemas. Every field is always present; `.nullable()` allows null.

export const text = () => yup.string().defined();
export const id = () => text().meta({ jsonSchema: { format: 'uuid' } });
export const instant = () => text().meta({ jsonSchema: { format: 'date-time' } });
export const integer = () => yup.number().integer().defined();
export const flag = () => yup.boolean().defined();
export const oneOf = <Value extends string>(values: readonly Value[]) => text().oneOf(values);
export const list = <Item>(item: yup.ISchema<Item>) => yup.array(item).defined();

export const record = <Shape extends yup.ObjectShape>(shape: Shape) => yup.object(shape).defined();

export const timeline = <State extends string>(states: readonly State[]) =>
  list(record({ state: oneOf(states), at: instant() }));

export const address = () =>
  record({
    line1: text(),
    line2: text().optional(),
    city: text(),
    region: text().optional(),
    postalCode: text().optional(),
  });

export const refusal = () => yup.mixed(isRefusal).defined();
