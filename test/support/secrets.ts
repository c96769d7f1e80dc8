import { inspect } from 'node:util';

/** Matches the token, certificate, password and private keys inside a stored value, and none of its field names. */
const SECRET_PATTERN = /[\w-]{13,}/g;
const JWT_PATTERN = /(?<=<tem:jwt>)[^<]+/;

/** The message, stack, parameters and cause chain. */
export function describeError(error) {
  return inspect(error, { depth: null, maxStringLength: null });
}

/** Collects the secrets that the app handles, and the texts that must not contain them. */
export function createLeakDetector() {
  const secrets = new Set();
  const texts = [];
  const addSecrets = (value) => value?.match(SECRET_PATTERN)?.forEach((secret) => secrets.add(secret));
  const addError = (error) => texts.push(describeError(error));

  return {
    addError,
    addRequest({ headers = {}, body }) {
      [headers.Authorization, headers['X-Token'], headers.token].forEach(addSecrets);
      if (typeof body === 'string') addSecrets(JWT_PATTERN.exec(body)?.[0]);
    },
    watchDependencies(dependencies) {
      const { secureStore, database } = dependencies;
      const { getItem, setItem } = secureStore;
      secureStore.getItem = async (key) => {
        const value = await getItem(key);
        addSecrets(value);
        return value;
      };
      secureStore.setItem = (key, value) => {
        addSecrets(value);
        return setItem(key, value);
      };
      // Bound parameters cover both what is stored and what a driver's error could quote.
      database.session.logger = { logQuery: (_source, parameters) => texts.push(parameters.join()) };
      dependencies.logError = addError;
    },
    listLeakedSecrets: () => [...secrets].filter((secret) => texts.some((text) => text.includes(secret))),
  };
}
