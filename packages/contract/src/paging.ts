import { array, number, object, string, type ISchema, type ObjectSchema } from 'yup';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

const LIMIT = 'The limit must be a whole number from 1 up.';

/** Spread into the query of a list. A limit above the largest page gives the largest page. */
export const pageQuery = {
  cursor: string().max(500, 'That cursor did not come from this list.'),
  limit: number().typeError(LIMIT).integer(LIMIT).min(1, LIMIT),
};

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export function pageOf<Item>(item: ISchema<Item>): ObjectSchema<Page<Item>> {
  return object({ items: array(item).defined(), next: string().nullable().defined() });
}
