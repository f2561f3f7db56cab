import { z } from 'zod';

// Before any schema is made. The web build's security policy forbids the code that zod would generate.
z.config({ jitless: true });
