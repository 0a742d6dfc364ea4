import { AppError } from '@contracts/errors';

import type { HttpHandler } from '../http/route';

// SEAM
export const uploadAttachment: HttpHandler = () => Promise.reject(new AppError('not_found'));
