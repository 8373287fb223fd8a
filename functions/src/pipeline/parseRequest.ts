import {
  commandSchemas,
  querySchemas,
  type CommandName,
  type QueryName,
} from '@floorcall/domain/api';
import { DomainError } from '@floorcall/domain/errors/DomainError';
import {
  createObjectSchema,
  createTextSchema,
  idSchema,
} from '@floorcall/domain/validation/fields';
import * as yup from 'yup';

const operationNameSchema = createTextSchema(64).required();

const commandRequestSchema = createObjectSchema({
  commandName: operationNameSchema,
  commandId: idSchema,
  input: yup.mixed().required(),
});

const queryRequestSchema = createObjectSchema({
  queryName: operationNameSchema,
  input: yup.mixed().required(),
});

export interface CommandRequest {
  commandName: CommandName;
  commandId: string;
  input: object;
}

export interface QueryRequest {
  queryName: QueryName;
  input: object;
}

function validateValue<Value>(
  schema: { validateSync(value: unknown): Value },
  value: unknown,
): Value {
  try {
    return schema.validateSync(value);
  } catch (error) {
    if (!(error instanceof yup.ValidationError)) throw error;
    const path = error.path || 'input';
    throw new DomainError('invalidInput', `${path} failed the ${error.type} check`, {
      path,
      userMessage: error.message,
    });
  }
}

function parseOperationName<Name extends string>(
  schemas: Record<Name, unknown>,
  name: string,
): Name {
  if (Object.hasOwn(schemas, name)) return name as Name;
  throw new DomainError('unknownOperation', `operation ${name} is not registered`);
}

export function parseCommandRequest(data: unknown): CommandRequest {
  const request = validateValue(commandRequestSchema, data);
  const commandName = parseOperationName(commandSchemas, request.commandName);
  const input = validateValue<object>(commandSchemas[commandName], request.input);
  return { commandName, commandId: request.commandId, input };
}

export function parseQueryRequest(data: unknown): QueryRequest {
  const request = validateValue(queryRequestSchema, data);
  const queryName = parseOperationName(querySchemas, request.queryName);
  return { queryName, input: validateValue<object>(querySchemas[queryName], request.input) };
}
