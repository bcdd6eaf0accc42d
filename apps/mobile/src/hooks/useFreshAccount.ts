import { useEffect } from 'react';
import { session } from '../services/session';
import { useApiQuery } from './useApi';

/** As a query, the user is fetched again at launch, in the foreground and after every action. */
export function useFreshAccount(): void {
  const user = useApiQuery('getMe', {}).data;
  useEffect(() => {
    if (user) session.updateUser(user);
  }, [user]);
}
