export const TAX_CABINET_URL = 'https://cabinet.tax.gov.ua';
export const TAX_SERVICE_URL = 'https://tax.gov.ua';
