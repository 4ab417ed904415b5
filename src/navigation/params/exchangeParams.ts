export type ExchangeParams = {
  Import: { propertyId: string };
  Export: { propertyId: string };
};
