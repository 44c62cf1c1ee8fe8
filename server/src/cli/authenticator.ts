import { z } from 'zod';
import { readEnvironment } from '../environment.js';
import { emailSchema } from '../modules/auth/auth.schemas.js';
import { createProductionContext, productionSettingsSchema } from '../productionContext.js';
import { grantAuthenticatorRole, revokeAuthenticatorRole } from './authenticatorRole.js';
import { CommandError, runCommand } from './command.js';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

await runCommand(() => {
  const { data: commandArguments } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments) {
    throw new CommandError('Usage: npm run authenticator -- <grant|revoke> <email>');
  }
  const [action, email] = commandArguments;
  const context = createProductionContext(readEnvironment(productionSettingsSchema));
  if (action === 'grant') {
    grantAuthenticatorRole(context, email);
    return `${email} is an authenticator.`;
  }
  revokeAuthenticatorRole(context, email);
  return `${email} is no longer an authenticator.`;
});
