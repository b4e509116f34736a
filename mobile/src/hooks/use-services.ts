import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '../services/app-services';
import type { UserServices } from '../services/user-services';

export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices was called outside AppServicesContext');
  return services;
}

/** For screens behind the access gate. */
export function useUserServices(): UserServices {
  const services = use(UserServicesContext);
  if (!services) throw new Error('useUserServices was called outside UserServicesContext');
  return services;
}

/** Null while the services are opening, and after sign-out. */
export function useActiveUserServices(): UserServices | null {
  const { services, error } = useStore(useAppServices().activeUser);
  if (error) throw error;
  return services;
}
