export const transactions = {
  errors: { ratesUnavailable: 'НБУ зараз не відповідає. Спробуйте пізніше або введіть курс вручну.' },
};
