import { z } from 'zod';

// The web build's content security policy forbids eval. Import this before any schema is declared.
z.config({ jitless: true });
