// Written by `npm run catalog`. The bundler ships only files that are required by a literal path.
/* eslint-disable @typescript-eslint/no-require-imports */
export const DEMO_FILES: Record<string, { video: number; thumb: number }> = {
};
