export const SAMPLE_USERNAME = 'family';
export const SAMPLE_PASSWORD = 'sample-password';
