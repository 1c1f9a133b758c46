import { contract, refusalStatus } from '@family/core';
import { OpenAPIGenerator, type ConditionalSchemaConverter } from '@orpc/openapi';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { ObjectSchema } from 'yup';

const yupConverter: ConditionalSchemaConverter = {
  condition: (schema) => schema !== undefined,
  convert(schema) {
    const shape = schema && 'shape' in schema && schema.shape;
    if (!(shape instanceof ObjectSchema)) throw new TypeError('A route has an unwrapped schema');
    const jsonSchema: object = convertSchema(shape);
    return [true, jsonSchema];
  },
};

const codes = Object.entries(refusalStatus).map(([code, status]) => `\`${code}\` (${status})`);

export function openApiDocument() {
  return new OpenAPIGenerator({ schemaConverters: [yupConverter] }).generate(contract, {
    info: {
      title: 'Family Account',
      version: '1',
      description: `A refusal is a 4xx whose \`code\` is one of: ${codes.join(', ')}.`,
    },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  });
}
