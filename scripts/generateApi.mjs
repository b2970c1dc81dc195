// Writes src/api/generated/ from server/openapi.json. With --check it writes nothing, and exits
// with status 1 when a generated file is stale.
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import addFormats from 'ajv-formats';
import Ajv2020, { _ } from 'ajv/dist/2020.js';
import generateStandaloneCode from 'ajv/dist/standalone/index.js';
import generateTypeNodes, { astToString } from 'openapi-typescript';

const OPENAPI_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../src/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

function getSchemaName(entityType) {
  return entityType[0].toUpperCase() + entityType.slice(1);
}

async function generateTypes() {
  return HEADER + astToString(await generateTypeNodes(OPENAPI_URL));
}

/** Exports one validator per entity type, named after the type, and `validatePulledRecord`. */
function generateValidators(schemas) {
  const ajv = new Ajv2020({
    allErrors: true,
    allowUnionTypes: true,
    messages: false,
    code: { source: true, lines: true },
  });
  addFormats(ajv);
  ajv.addKeyword('x-maxPercent');
  ajv.addKeyword({
    keyword: 'x-maxDecimals',
    type: 'number',
    code: (context) =>
      context.fail(_`Number(${context.data}.toFixed(${context.schema})) !== ${context.data}`),
  });

  const schemaNamesByExport = { validatePulledRecord: 'PulledRecord' };
  for (const entityType of schemas.EntityType.enum) {
    schemaNamesByExport[entityType] = getSchemaName(entityType);
  }
  for (const name of Object.values(schemaNamesByExport)) ajv.addSchema(schemas[name], name);
  return `${HEADER}${generateStandaloneCode(ajv, schemaNamesByExport)}\n`;
}

function extractFieldLimits({ properties, required = [] }) {
  return Object.fromEntries(
    Object.entries(properties).map(([fieldName, property]) => [
      fieldName,
      {
        required: required.includes(fieldName),
        minLength: property.minLength,
        maxLength: property.maxLength,
        pattern: property.pattern,
        minimum: property.minimum,
        // The largest exact integer bounds the representation; it is not a rule to show to users.
        maximum: property.maximum === Number.MAX_SAFE_INTEGER ? undefined : property.maximum,
        maxDecimals: property['x-maxDecimals'],
        maxPercent: property['x-maxPercent'],
      },
    ]),
  );
}

/** Keys an entity's limits by its entity type, and a request body's by its schema name. */
function generateFieldLimits(schemas) {
  const requestNames = Object.keys(schemas).filter((name) => name.endsWith('Request'));
  const entries = [...schemas.EntityType.enum, ...requestNames].map((key) => [
    key,
    extractFieldLimits(schemas[getSchemaName(key)]),
  ]);
  return `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`;
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const { schemas } = JSON.parse(await readFile(OPENAPI_URL, 'utf8')).components;
const contentsByFileName = {
  'types.d.ts': await generateTypes(),
  'validators.cjs': generateValidators(schemas),
  'fieldLimits.json': generateFieldLimits(schemas),
};

for (const [fileName, contents] of Object.entries(contentsByFileName)) {
  const fileUrl = new URL(fileName, OUTPUT_DIRECTORY_URL);
  if (!options.check) {
    await writeFile(fileUrl, contents);
  } else if ((await readFile(fileUrl, 'utf8')) !== contents) {
    console.error(`src/api/generated/${fileName} is stale: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
