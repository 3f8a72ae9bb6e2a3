import { z } from 'zod';
import { OperatorError } from '../OperatorError.js';

function toCamelCase(variableName) {
  return variableName.toLowerCase().replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

function describeIssue(issue, variables) {
  const [name] = issue.path;
  return name in variables ? `${name} is invalid: ${issue.message}` : `${name} is missing`;
}

/**
 * Validates `environment` against `schemas` (one per variable) and returns the values under
 * camel-case keys: PUBLIC_URL becomes `publicUrl`. An empty variable counts as missing.
 */
export function parseSettings(schemas, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = z.object(schemas).safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${describeIssue(issue, variables)}`);
    throw new OperatorError(['Invalid settings (see .env.example):', ...lines].join('\n'));
  }
  return Object.fromEntries(
    Object.entries(result.data).map(([name, value]) => [toCamelCase(name), value]),
  );
}
