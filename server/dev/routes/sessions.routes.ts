import { z } from 'zod';
import { ROLES } from '../../src/db/schema/users.js';
import { defineRoute } from '../../src/http/route.js';
import { findOrCreateUser } from '../../src/modules/account/account.service.js';
import { emailSchema, sessionSchema } from '../../src/modules/auth/auth.schemas.js';
import { createSession } from '../../src/modules/auth/sessions.service.js';
import { updateUser } from '../../src/modules/members/members.repository.js';

export const sessionRoutes = [
  defineRoute({
    method: 'post',
    path: '/dev/sessions',
    operationId: 'createDevSession',
    summary: 'Sign in as any e-mail address without a code, optionally setting its role',
    access: 'public',
    body: z.object({ email: emailSchema, role: z.enum(ROLES).optional() }),
    response: sessionSchema,
    handler({ context, body: { email, role } }) {
      const user = findOrCreateUser(context, email);
      return createSession(context, role ? updateUser(context.db, user.id, { role }) : user);
    },
  }),
];
