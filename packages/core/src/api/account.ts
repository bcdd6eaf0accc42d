import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../fields.ts';
import { acknowledgementSchema, type RouteTable } from './route.ts';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid e-mail address.')
  .regex(z.regexes.html5Email, 'Enter a valid e-mail address.');
const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');
const displayNameSchema = nameSchema(40);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  plan: z.enum(['free', 'premium']),
  premiumUntil: instantSchema.nullable(),
  stravaLinked: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    public: true,
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
    }),
    reply: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in with a password',
    public: true,
    body: z.object({
      email: emailSchema,
      password: z.string().min(1, 'Enter your password.').max(200),
    }),
    reply: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Revoke this token',
    reply: acknowledgementSchema,
  },
  getMe: { method: 'GET', path: '/me', summary: 'The signed-in user', reply: userSchema },
  renameMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the display name',
    body: z.object({ displayName: displayNameSchema }),
    reply: userSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account with its courses, events, results and tracks',
    reply: acknowledgementSchema,
  },
  sendMagicLink: {
    method: 'POST',
    path: '/auth/magic',
    summary: 'Mail a sign-in link. The reply is the same for any address',
    public: true,
    body: z.object({ email: emailSchema }),
    reply: acknowledgementSchema,
  },
  redeemMagicLink: {
    method: 'POST',
    path: '/auth/magic/redeem',
    summary: 'Spend a sign-in link. A new address also needs a display name',
    public: true,
    body: z.object({ token: z.string().max(200), displayName: displayNameSchema.optional() }),
    reply: sessionSchema,
  },
  setPassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Set a new password, soon after signing in by link',
    body: z.object({ password: newPasswordSchema }),
    reply: acknowledgementSchema,
  },
} as const satisfies RouteTable;
