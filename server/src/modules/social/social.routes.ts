import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { memberParamsSchema } from '../closet/closet.schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import { blockMember, listBlockedMembers, unblockMember } from './blocks.service.js';
import { listSuggestedCollectors, searchMembers } from './collectors.service.js';
import { followMember, listFollows, unfollowMember } from './follows.service.js';
import { getMemberProfile } from './profiles.service.js';
import { reportMember } from './reports.service.js';
import {
  collectorPageSchema,
  memberProfileSchema,
  memberReportSchema,
  memberSearchSchema,
} from './social.schemas.js';

export const socialRoutes = [
  defineRoute({
    method: 'get',
    path: '/members',
    operationId: 'searchMembers',
    summary: 'Find collectors by the start of their username',
    access: 'trader',
    query: memberSearchSchema,
    response: collectorPageSchema,
    handler: ({ context, user, query }) => searchMembers(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/members/:userId',
    operationId: 'getMemberProfile',
    summary: 'Read a collector’s public profile',
    access: 'trader',
    params: memberParamsSchema,
    response: memberProfileSchema,
    handler: ({ context, user, params }) => getMemberProfile(context, user.id, params.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/members/:userId/followers',
    operationId: 'listFollowers',
    summary: 'List a collector’s followers, newest first',
    access: 'trader',
    params: memberParamsSchema,
    query: pageQuerySchema,
    response: collectorPageSchema,
    handler: ({ context, user, params, query }) =>
      listFollows(context, user.id, params.userId, 'followers', query),
  }),
  defineRoute({
    method: 'get',
    path: '/members/:userId/following',
    operationId: 'listFollowing',
    summary: 'List the members that a collector follows, newest first',
    access: 'trader',
    params: memberParamsSchema,
    query: pageQuerySchema,
    response: collectorPageSchema,
    handler: ({ context, user, params, query }) =>
      listFollows(context, user.id, params.userId, 'following', query),
  }),
  defineRoute({
    method: 'post',
    path: '/members/:userId/reports',
    operationId: 'reportMember',
    summary: 'Report a collector to the support team',
    access: 'trader',
    params: memberParamsSchema,
    body: memberReportSchema,
    response: null,
    rateLimit: 'expensive',
    handler: ({ context, user, params, body }) =>
      reportMember(context, user.id, params.userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/follows/suggestions',
    operationId: 'listSuggestedCollectors',
    summary: 'List collectors to follow',
    access: 'trader',
    response: collectorPageSchema,
    handler: ({ context, user }) => listSuggestedCollectors(context, user),
  }),
  defineRoute({
    method: 'put',
    path: '/follows/:userId',
    operationId: 'followMember',
    summary: 'Follow a collector',
    access: 'trader',
    params: memberParamsSchema,
    response: null,
    errors: { 409: 'One member has blocked the other, or the caller follows the maximum number.' },
    handler: ({ context, user, params }) => followMember(context, user, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/follows/:userId',
    operationId: 'unfollowMember',
    summary: 'Unfollow a collector',
    access: 'trader',
    params: memberParamsSchema,
    response: null,
    handler: ({ context, user, params }) => unfollowMember(context, user.id, params.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlockedMembers',
    summary: 'List the collectors that I have blocked',
    access: 'trader',
    query: pageQuerySchema,
    response: createPageSchema(memberSummarySchema),
    handler: ({ context, user, query }) => listBlockedMembers(context, user.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/:userId',
    operationId: 'blockMember',
    summary: 'Block a collector, ending follows and pending offers between us',
    access: 'trader',
    params: memberParamsSchema,
    response: null,
    handler: ({ context, user, params }) => blockMember(context, user.id, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/:userId',
    operationId: 'unblockMember',
    summary: 'Unblock a collector',
    access: 'trader',
    params: memberParamsSchema,
    response: null,
    handler: ({ context, user, params }) => unblockMember(context, user.id, params.userId),
  }),
];
