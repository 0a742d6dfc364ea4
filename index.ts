import { createProductionServices } from '@/production-services';
import { registerApp } from '@/register-app';

registerApp(createProductionServices());
