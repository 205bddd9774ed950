import first from './first';
import later from './later';

/** The namespaces of the customer's and guest's page. Every language has them all. */
export default {
  ...first,
  ...later,
  errors: { ...first.errors, ...later.errors },
  page: { ...first.page, ...later.page },
};
