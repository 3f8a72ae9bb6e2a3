import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';

const DOCUMENT_NAMES = [
  'checkout_orders_v2',
  'payments_payment_v2',
  'vault_payment_tokens_v3',
  'notifications_webhooks_v1',
];

/** Adds the fields that PayPal documents but its OpenAPI files of 2024 lack. */
function patchKnownGaps(documents) {
  const orderSchemas = documents.checkout_orders_v2.components.schemas;
  orderSchemas.order_request.properties.processing_instruction = {
    enum: ['ORDER_COMPLETE_ON_PAYMENT_APPROVAL'],
  };
  orderSchemas.card_attributes.properties.verification = {
    properties: { method: { enum: ['SCA_WHEN_REQUIRED', 'SCA_ALWAYS'] } },
  };
  const vaultSchemas = documents.vault_payment_tokens_v3.components.schemas;
  vaultSchemas.token_id_request.properties.type.enum.push('SETUP_TOKEN');
}

function resolveReference(document, node) {
  if (!node.$ref) return node;
  const [section, name] = node.$ref.split('/').slice(-2);
  return resolveReference(document, document.components[section][name]);
}

function getProperties(document, node) {
  const { properties, allOf = [] } = resolveReference(document, node);
  return Object.assign({}, properties, ...allOf.map((part) => getProperties(document, part)));
}

/** The schemas allow unknown keys, so a misspelled field would pass them. */
function findUnknownKeys(document, node, value) {
  if (value === null || typeof value !== 'object') return [];
  if (Array.isArray(value)) {
    return value.flatMap((item) =>
      findUnknownKeys(document, resolveReference(document, node).items, item),
    );
  }
  const properties = getProperties(document, node);
  if (Object.keys(properties).length === 0) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key in properties ? findUnknownKeys(document, properties[key], child) : [`unknown key ${key}`],
  );
}

function findParameterErrors(ajv, document, operation, req) {
  return (operation.parameters ?? []).flatMap((node) => {
    const { name, required, schema, in: location } = resolveReference(document, node);
    const value = location === 'header' ? req.get(name) : req.params[name];
    if (value === undefined) return required ? [`missing parameter ${name}`] : [];
    return ajv.validate(schema, value) ? [] : [`parameter ${name}: ${ajv.errorsText()}`];
  });
}

/** Returns a function that lists how a request departs from PayPal's OpenAPI files in `directory`. */
export function createRequestValidator(directory) {
  const readDocument = (name) => JSON.parse(readFileSync(path.join(directory, `${name}.json`)));
  const documents = Object.fromEntries(DOCUMENT_NAMES.map((name) => [name, readDocument(name)]));
  patchKnownGaps(documents);
  const ajv = new Ajv({
    strict: false,
    unicodeRegExp: false,
    validateSchema: false,
    validateFormats: false,
  });
  for (const name of DOCUMENT_NAMES)
    ajv.addSchema({ components: documents[name].components }, name);

  return (req) => {
    const apiPath = req.route.path.replace(/:(\w+)/g, '{$1}');
    const name = DOCUMENT_NAMES.find((candidate) => apiPath in documents[candidate].paths);
    const operation = documents[name]?.paths[apiPath][req.method.toLowerCase()];
    if (!operation) return ['unknown operation'];

    const errors = findParameterErrors(ajv, documents[name], operation, req);
    const schema = operation.requestBody?.content['application/json'].schema;
    if (!schema) return errors;
    if (!ajv.validate(name + schema.$ref, req.body)) errors.push(ajv.errorsText());
    return [...errors, ...findUnknownKeys(documents[name], schema, req.body)];
  };
}
