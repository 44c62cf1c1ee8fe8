import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import {
  avatarSchema,
  deletionBlockerSchema,
  profileChangesSchema,
  usernameAvailabilitySchema,
  usernameQuerySchema,
  userSchema,
} from './account.schemas.js';
import { getAccount, isUsernameAvailable, updateProfile } from './account.service.js';
import { deleteAccount, listDeletionBlockers } from './accountDeletion.service.js';
import { addressSchema } from './address.schemas.js';
import { saveAddress } from './address.service.js';
import { replaceAvatar } from './avatar.service.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read my account',
    access: 'session',
    response: userSchema,
    handler: ({ context, user }) => getAccount(context, user),
  }),
  defineRoute({
    method: 'patch',
    path: '/account',
    operationId: 'updateProfile',
    summary: 'Set up or edit my profile',
    access: 'session',
    body: profileChangesSchema,
    response: userSchema,
    errors: { 409: 'The username is taken.' },
    handler: ({ context, user, body }) => updateProfile(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/account/username-availability',
    operationId: 'checkUsernameAvailability',
    summary: 'Check whether a username is free, ignoring case',
    access: 'session',
    query: usernameQuerySchema,
    response: usernameAvailabilitySchema,
    handler: ({ context, user, query }) => ({
      isAvailable: isUsernameAvailable(context, user.id, query.username),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/account/address',
    operationId: 'saveAddress',
    summary: 'Save my shipping address',
    access: 'session',
    body: addressSchema,
    response: userSchema,
    handler: ({ context, user, body }) => saveAddress(context, user, body),
  }),
  defineRoute({
    method: 'put',
    path: '/account/avatar',
    operationId: 'replaceAvatar',
    summary: 'Set or remove my profile photo',
    access: 'trader',
    body: avatarSchema,
    response: userSchema,
    handler: ({ context, user, body }) => replaceAvatar(context, user, body.avatarUrl),
  }),
  defineRoute({
    method: 'get',
    path: '/account/deletion-blockers',
    operationId: 'listDeletionBlockers',
    summary: 'List the unsettled trades that block deleting my account',
    access: 'session',
    response: createPageSchema(deletionBlockerSchema),
    handler: ({ context, user }) => ({
      items: listDeletionBlockers(context, user.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete my account and anonymise its history',
    access: 'session',
    response: null,
    errors: { 409: 'A trade is unsettled.' },
    handler: ({ context, user }) => deleteAccount(context, user),
  }),
];
