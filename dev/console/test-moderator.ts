/** Exists only in the Auth emulator, where `npm run dev` creates it. */
export const TEST_MODERATOR = { email: 'moderator@example.test', password: 'moderator' };
