export const DEMO_LOGIN = {
  email: 'trainer@example.com',
  password: 'sabha-runs-first',
};
