export const CABINET_HOST = 'cabinet.tax.gov.ua';
export const ISSUER_HOST = 'ca.tax.gov.ua';
/** A loopback name, so that a test key never reaches a real time-stamp service, even in a release build. */
export const TIMESTAMP_HOST = 'timestamp.localhost';
