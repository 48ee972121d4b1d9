export const privacyPolicyUrl = 'https://example.com/leafwall/privacy';
