export type PlanParams = {
  CompartmentList: { propertyId: string };
  CompartmentEditor: { propertyId: string; compartmentId: string };
  HarvestList: { propertyId: string; isThinningDue?: boolean };
  ActionList: { propertyId: string };
  ActionEditor: {
    propertyId: string;
    actionId?: string;
    compartmentIds?: string[];
    /** The damage record to salvage, or several. Their action opens if they already have one. */
    salvageDamageId?: string | string[];
    isForProposal?: boolean;
  };
  Recommendations: { propertyId: string };
  ForestPlan: { propertyId: string };
  ProposalList: { propertyId: string };
  Proposal: { propertyId: string; proposalId: string };
  ProposalActions: { propertyId: string; proposalId?: string };
  ProposalTerms: { propertyId: string; proposalId: string };
  Settlement: { propertyId: string; proposalId: string };
  PriceList: undefined;
  ProposalSignature: { propertyId: string; proposalId: string };
};
