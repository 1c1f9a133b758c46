import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import addFormats from 'ajv-formats';
import { Ajv2020 } from 'ajv/dist/2020.js';
import { parse } from 'yaml';

const folder = process.env.PARTNER_SPECS;
const files = { grid: 'grid/openapi.yaml', lithic: 'lithic/lithic-openapi.yml' };

export const hasSpecifications = Boolean(folder);

/**
 * Checks traffic against a partner's OpenAPI file, and collects what breaks it in `violations`.
 * A request is `{ method, path, query, body }`: its path as the file spells it, without the base
 * address, and its query as a plain object. Without PARTNER_SPECS nothing is checked.
 */
export function specification(partner: keyof typeof files) {
  const file = folder ? load(join(folder, files[partner])) : undefined;
  const violations: string[] = [];

  function collect(subject, findProblems) {
    if (file) violations.push(...findProblems().map((problem) => `${subject}: ${problem}`));
  }

  return {
    violations,
    /** Undefined without the file. */
    schemas: file?.at(['components', 'schemas']).value,

    checkRequest(request) {
      collect(`${request.method} ${request.path}`, () => requestProblems(file, request));
    },
    checkReply(request, { status, body }) {
      collect(`${status} to ${request.method} ${request.path}`, () => {
        const reply = file.at([...operationOf(file, request), 'responses', String(status)]);
        return reply ? bodyProblems(file, reply, body) : ['no such reply'];
      });
    },
    checkWebhook(name, body) {
      collect(`webhook ${name}`, () => {
        const webhook = file.at(['webhooks', name, 'post', 'requestBody']);
        return webhook ? bodyProblems(file, webhook, body) : ['no such webhook'];
      });
    },
    checkWebhookReply(name, { status, body }) {
      collect(`${status} to webhook ${name}`, () => {
        const reply = file.at(['webhooks', name, 'post', 'responses', String(status)]);
        return reply ? bodyProblems(file, reply, body) : ['no such reply'];
      });
    },
  };
}

function requestProblems(file, request) {
  const operation = operationOf(file, request);
  if (!file.at(operation)) return ['no such operation'];

  const problems = queryProblems(file, operation, request.query ?? {});
  const expected = file.at([...operation, 'requestBody']);
  if (request.body === undefined && !expected?.value.required) return problems;
  return [...problems, ...bodyProblems(file, expected, request.body)];
}

function operationOf(file, { method, path }) {
  const fitting = Object.keys(file.at(['paths']).value).filter((template) =>
    new RegExp(`^${template.replaceAll(/{.+?}/g, '[^/]+')}$`).test(path),
  );
  // OpenAPI prefers /customers/internal-accounts to /customers/{id}.
  const [template] = fitting.toSorted((a, b) => a.split('{').length - b.split('{').length);
  return ['paths', template, method.toLowerCase()];
}

function queryProblems(file, operation, query) {
  const parameters = [operation.slice(0, -1), operation]
    .map((owner) => [...owner, 'parameters'])
    .flatMap((list) => file.at(list)?.value.map((_, index) => file.at([...list, index])) ?? [])
    .filter(({ value }) => value.in === 'query');

  const unknown = Object.keys(query)
    .filter((name) => !parameters.some(({ value }) => value.name === name))
    .map((name) => `no such query parameter as ${name}`);
  const wrong = parameters.flatMap(({ location, value: { name, required } }) => {
    if (!(name in query)) return required ? [`${name} is missing from the query`] : [];
    return file.checkText([...location, 'schema'], query[name], name);
  });
  return [...unknown, ...wrong];
}

function bodyProblems(file, expected, body) {
  const [mediaType] = Object.keys(expected?.value.content ?? {});
  if (!mediaType) return body === undefined ? [] : ['no body is expected'];
  return file.checkJson([...expected.location, 'content', mediaType, 'schema'], body, 'body');
}

// Parsing a file takes seconds, so a test process does it once.
const loaded = new Map();

function load(path) {
  if (!loaded.has(path)) loaded.set(path, openApiFile(parse(readFileSync(path, 'utf8'))));
  return loaded.get(path);
}

function openApiFile(document) {
  function at(location) {
    const value = location.reduce((parent, key) => parent?.[key], document);
    if (value?.$ref) return at(value.$ref.split('/').slice(1));
    return value && { location, value };
  }

  function checker(options) {
    // An OpenAPI file is full of keywords that JSON Schema lacks.
    const ajv = new Ajv2020({ strict: false, validateSchema: false, allErrors: true, ...options });
    addFormats(ajv).addSchema(document, 'file');
    return (location, value, dataVar) => {
      const pointer = location.map((key) => encodeURIComponent(String(key).replaceAll('/', '~1')));
      const validate = ajv.getSchema(`file#/${pointer.join('/')}`);
      return validate(value) ? [] : [ajv.errorsText(validate.errors, { dataVar })];
    };
  }

  return { at, checkJson: checker({}), checkText: checker({ coerceTypes: 'array' }) };
}
