import { z } from 'zod';

// The content security policy forbids the `new Function` with which zod compiles a schema.
z.config({ jitless: true });
