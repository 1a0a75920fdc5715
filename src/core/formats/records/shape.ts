import * as z from 'zod';

type Check = (value: unknown) => boolean;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function objectCheck({ shape }: z.ZodObject): Check {
  const fields = new Map(
    Object.entries(shape).map(([key, field]) => [
      key,
      { fits: shapeCheck(field), isRequired: !(field instanceof z.ZodOptional) },
    ]),
  );
  const required = [...fields.values()].filter(({ isRequired }) => isRequired).length;
  return (value) => {
    if (!isObject(value)) return false;
    let lacking = required;
    for (const key in value) {
      const field = fields.get(key);
      if (!field?.fits(value[key])) return false;
      if (field.isRequired) lacking--;
    }
    return lacking === 0;
  };
}

/** Checks JSON against a schema's fields, types and vocabulary. Leaving out its limits and patterns is far quicker. */
export function shapeCheck(schema: z.core.$ZodType): Check {
  if (schema instanceof z.ZodOptional) return shapeCheck(schema.unwrap());
  if (schema instanceof z.ZodObject) return objectCheck(schema);
  if (schema instanceof z.ZodString || schema instanceof z.ZodStringFormat)
    return (value) => typeof value === 'string';
  if (schema instanceof z.ZodNumber) return (value) => typeof value === 'number';
  if (schema instanceof z.ZodEnum || schema instanceof z.ZodLiteral) {
    const known = new Set<unknown>(schema instanceof z.ZodEnum ? schema.options : schema.values);
    return (value) => known.has(value);
  }
  if (schema instanceof z.ZodArray) {
    const fits = shapeCheck(schema.element);
    return (value) => Array.isArray(value) && value.every(fits);
  }
  if (schema instanceof z.ZodRecord) {
    const [keyFits, fits] = [shapeCheck(schema.keyType), shapeCheck(schema.valueType)];
    return (value) => isObject(value) && Object.keys(value).every((key) => keyFits(key) && fits(value[key]));
  }
  if (schema instanceof z.ZodUnion) {
    const options = schema.options.map(shapeCheck);
    return (value) => options.some((fits) => fits(value));
  }
  return (value) => z.safeParse(schema, value).success;
}
