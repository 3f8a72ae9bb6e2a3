import { agentSchema } from '@perron/rules/backOffice';
import { OperatorError } from '../OperatorError.js';
import { addAgent, listAgents, removeAgent } from '../services/backOffice/agents.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage:
  npm run agents -- list
  npm run agents -- add EMAIL NAME   (travellers see NAME in chat)
  npm run agents -- remove EMAIL`;

function parseArguments(schema, values) {
  const result = schema.safeParse(values);
  if (!result.success) throw new OperatorError(USAGE);
  return result.data;
}

async function runList(context) {
  for (const { email, name } of await listAgents(context)) console.log(`${email}\t${name}`);
}

async function runAdd(context, [email, ...nameParts]) {
  const agent = await addAgent(
    context,
    parseArguments(agentSchema, { email, name: nameParts.join(' ') }),
  );
  console.log(`Added ${agent.email}. They can now sign in at /admin.`);
}

async function runRemove(context, [address]) {
  const email = parseArguments(agentSchema.shape.email, address);
  if (!(await removeAgent(context, email)))
    throw new OperatorError(`No agent has the address ${email}.`);
  console.log(`Removed ${email} and ended their sessions.`);
}

const SUBCOMMANDS = new Map([
  ['list', runList],
  ['add', runAdd],
  ['remove', runRemove],
]);

await runCommand(async (context) => {
  const [name, ...subcommandArguments] = process.argv.slice(2);
  if (!SUBCOMMANDS.has(name)) throw new OperatorError(USAGE);
  await SUBCOMMANDS.get(name)(context, subcommandArguments);
});
