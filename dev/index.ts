import { registerApp } from '@/register-app';

import { createDevelopmentServices } from './client/development-services';
import { DevelopmentWrapper } from './client/DevelopmentWrapper';

registerApp(createDevelopmentServices(), DevelopmentWrapper);
