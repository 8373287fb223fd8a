import type { Api } from '@floorcall/domain/api';
import { createContext, useContext, type ComponentType } from 'react';

import type { AuthService } from './auth';
import type { Database } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileService } from './files';
import type { ListenerRegistry } from './ListenerRegistry';
import type { PushGateway } from './pushGateway';
import type { SocialSignIn } from './socialSignIn';
import type { UserDocumentService } from './userDocuments';

export interface BackendServices {
  auth: AuthService;
  api: Api;
  database: Database;
  listeners: ListenerRegistry;
  userDocuments: UserDocumentService;
}

/** What an entry point hands to the app. */
export interface Services extends BackendServices {
  pushGateway: PushGateway;
  socialSignIn: SocialSignIn;
  files: FileService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rendered under the sign-in form. */
  SignInFooter?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext provider');
  return services;
}
