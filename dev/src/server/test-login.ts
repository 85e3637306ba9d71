/** The account that `npm run dev` fills with sample data. */
export const TEST_LOGIN_EMAIL = 'demo@tuckloft.test';
