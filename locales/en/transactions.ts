export const transactions = {
  errors: { ratesUnavailable: 'The NBU is not responding. Try later or enter the rate yourself.' },
};
