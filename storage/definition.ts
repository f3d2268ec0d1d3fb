import {z} from 'zod';

export interface ParsedValue<Value> {
  value: Value;
  /** False when part of the stored value was unreadable and has been left out. */
  isComplete: boolean;
}

/** Describes one stored value. */
export interface StoreDefinition<Value> {
  key: string;
  defaultValue: Value;
  parseValue(storedValue: unknown): ParsedValue<Value>;
}

const fieldsSchema = z.record(z.string(), z.unknown());
const itemsSchema = z.array(z.unknown());

/** Every field of `schema` needs a default. An invalid field takes it, and the other fields survive. */
export function defineRecordStore<Schema extends z.ZodObject>(
  key: string,
  schema: Schema,
): StoreDefinition<z.infer<Schema>> {
  return {
    key,
    defaultValue: schema.parse({}),
    parseValue(storedValue) {
      const result = schema.safeParse(storedValue);
      if (result.success) {
        return {value: result.data, isComplete: true};
      }
      const invalidNames = result.error.issues.map(issue => issue.path[0]);
      const fields = Object.entries(fieldsSchema.safeParse(storedValue).data ?? {});
      const validFields = fields.filter(([name]) => !invalidNames.includes(name));
      return {value: schema.parse(Object.fromEntries(validFields)), isComplete: false};
    },
  };
}

/** An invalid item is left out, and the other items survive. */
export function defineListStore<Item>(key: string, itemSchema: z.ZodType<Item>): StoreDefinition<Item[]> {
  return {
    key,
    defaultValue: [],
    parseValue(storedValue) {
      const storedItems = itemsSchema.safeParse(storedValue).data;
      const items = (storedItems ?? []).map(item => itemSchema.safeParse(item).data).filter(item => item !== undefined);
      return {value: items, isComplete: items.length === storedItems?.length};
    },
  };
}
