import Joi from 'joi';

export type Environment = Record<string, string | undefined>;

type VariableReader = <Value>(name: string, schema: Joi.AnySchema<Value>) => Value;

/** A start-up failure that the operator corrects by changing an environment variable. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Returns the schema of a variable that holds comma-separated items. */
export function createListSchema<Item>(itemSchema: Joi.Schema): Joi.ArraySchema<Item[]> {
  return Joi.array().items<Item>(itemSchema);
}

/** The reader treats an empty variable as unset. */
export function createVariableReader(environment: Environment): VariableReader {
  return (name, schema) => {
    const text = environment[name]?.trim() || undefined;
    const input = schema.type === 'array' ? text?.split(/\s*,\s*/) : text;
    const result = schema.validate(input, { errors: { label: false } });
    if (result.error) {
      throw new ConfigError(`${name} ${result.error.message}`);
    }
    return result.value;
  };
}
