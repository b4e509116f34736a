import { z } from 'zod';

// The Content Security Policy forbids `eval`. This must run before any schema is created.
z.config({ jitless: true });
