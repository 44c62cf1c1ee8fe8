import { z } from 'zod';
import type { AppContext } from '../../src/context.js';
import { defineRoute } from '../../src/http/route.js';
import { findUserByEmail } from '../../src/modules/members/members.repository.js';
import { formatDemoEmail } from '../demo/data/collectors.js';
import { DEMO_LOGINS } from '../demo/data/logins.js';

const loginSchema = z.object({ email: z.string(), label: z.string(), description: z.string() });

function listDemoLogins({ db }: AppContext): z.infer<typeof loginSchema>[] {
  return DEMO_LOGINS.flatMap(([accountName, description]) => {
    const email = formatDemoEmail(accountName);
    const user = findUserByEmail(db, email);
    return user ? [{ email, label: user.username ? `@${user.username}` : email, description }] : [];
  });
}

export const loginRoutes = [
  defineRoute({
    method: 'get',
    path: '/dev/logins',
    operationId: 'listDemoLogins',
    summary: 'List the demo accounts that exist, with what each one shows',
    access: 'public',
    response: z.object({ items: z.array(loginSchema) }),
    handler: ({ context }) => ({ items: listDemoLogins(context) }),
  }),
];
