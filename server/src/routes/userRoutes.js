import { profileSchema } from '@jemok/domain/user.js';
import { userResponseSchema } from '../schemas/user.js';
import { deleteAccount, updateProfile } from '../services/accounts.js';
import { requireUser } from '../services/userTransaction.js';
import { getUserId } from './requestContext.js';

export function addUserRoutes(addRoute, dependencies) {
  const { repositories } = dependencies;

  addRoute(
    {
      method: 'get',
      path: '/me',
      summary: 'Get the signed-in user',
      responses: { 200: userResponseSchema },
    },
    async (context) => {
      const user = await repositories.users.findById(getUserId(context));
      return context.json(requireUser(user));
    },
  );

  addRoute(
    {
      method: 'patch',
      path: '/me',
      summary: 'Change the name, callback number or location consent',
      body: profileSchema.partial(),
      responses: { 200: userResponseSchema },
    },
    async (context) => {
      const changes = context.req.valid('json');
      return context.json(await updateProfile(repositories, getUserId(context), changes));
    },
  );

  addRoute(
    {
      method: 'delete',
      path: '/me',
      summary: 'Delete the account and all its records; anonymous samples remain',
      responses: { 204: null },
    },
    async (context) => {
      await deleteAccount(dependencies, getUserId(context));
      return context.body(null, 204);
    },
  );
}
